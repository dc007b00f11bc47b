import type { MemberKey } from '../capsules/capsuleAccess.ts';
import type { MemberRole } from '../database/schema.ts';
import type { PushTarget } from '../push/PushSender.ts';
import type { DeliveryChannel, NotificationType } from './notificationTables.ts';

/** One push or email, with the state of its capsule and member just before it is sent. */
export interface Delivery extends MemberKey {
  id: number;
  type: NotificationType;
  channel: DeliveryChannel;
  /** Includes the attempt in progress. */
  attemptCount: number;
  role: MemberRole;
  openedAt: number | null;
  email: string;
  /** Null once the creator has deleted their account. */
  creatorName: string | null;
  /** Null for an email, and once the session has ended or lost its token. */
  token: string | null;
  apnsEnvironment: PushTarget['apnsEnvironment'];
}

export type DeliveryOutcome =
  | 'delivered'
  /** The row stays, and is due again after the backoff. */
  | 'retry'
  /** The row is deleted, and nothing replaces it. */
  | 'discarded'
  /** The push cannot be delivered. An email replaces it, unless another device is reached. */
  | 'undeliverable';

export interface DeliveryTransport {
  channel: DeliveryChannel;
  /** The number of deliveries that are in progress at once. */
  concurrency: number;
  sendDelivery(delivery: Delivery): Promise<DeliveryOutcome>;
}
