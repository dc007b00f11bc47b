import type { NotificationData } from '@capsule/contract';
import type { Generated } from 'kysely';

import type { PushTarget } from '../push/PushSender.ts';

export type NotificationType = NotificationData['type'];
export type DeliveryChannel = PushTarget['platform'] | 'email';

export interface NotificationTables {
  pushTokens: PushTarget & { sessionId: string };
  /** One row for each status change, until it is expanded into deliveries. */
  notificationEvents: {
    id: Generated<number>;
    capsuleId: string;
    type: NotificationType;
    createdAt: number;
  };
  /** One row for each pending push or email. A finished row is deleted. */
  notificationDeliveries: {
    id: Generated<number>;
    capsuleId: string;
    userId: string;
    type: NotificationType;
    channel: DeliveryChannel;
    /** Empty for an email, so that the unique key allows one for each member and type. */
    sessionId: Generated<string>;
    attemptCount: Generated<number>;
    dueAt: number;
  };
}
