import type { NotificationData } from '@capsule/contract';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notificationEvents: {
    id: Generated<number>;
    capsuleId: string;
    type: NotificationData['type'];
    createdAt: number;
  };
}
