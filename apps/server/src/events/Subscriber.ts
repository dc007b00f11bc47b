import type { CapsuleEvent, CapsuleStatus } from '@capsule/contract';

import { findSessionUser } from '../auth/sessionRepository.ts';
import { findMembership, isActionAllowed, type MemberKey } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import type { EventStream } from './EventStream.ts';
import { listVisibleMemberIds } from './subscriberRepository.ts';

export interface SubscriberKey extends MemberKey {
  sessionId: string;
}

/** An event that one member caused. A block between that member and a subscriber hides it. */
export interface MemberEvent {
  actorId: string;
  event: CapsuleEvent;
}

/** One device's view of one capsule. Status and presence are written only when they change. */
export class Subscriber {
  private visibleMemberIds: string[] = [];
  private writtenStatus: CapsuleStatus | undefined;
  private writtenPresence: string | undefined;

  constructor(
    readonly key: SubscriberKey,
    readonly stream: EventStream,
  ) {}

  /** Rereads the session, membership, status and blocks, and ends the stream if access is lost. */
  async refreshAccess(database: Database): Promise<void> {
    const user = await findSessionUser(database, this.key.sessionId);
    const membership = user && (await findMembership(database, this.key));
    if (!membership) return this.stream.close();

    const { status } = membership;
    if (status !== this.writtenStatus) this.stream.writeEvent({ type: 'status', status });
    this.writtenStatus = status;
    if (!isActionAllowed(membership, 'watchEvents')) return this.stream.close();

    this.visibleMemberIds = await listVisibleMemberIds(database, this.key);
  }

  writePresence(presentUserIds: Set<string>): void {
    const userIds = this.visibleMemberIds.filter((userId) => presentUserIds.has(userId));
    const presence = userIds.join();
    if (presence !== this.writtenPresence) this.stream.writeEvent({ type: 'presence', userIds });
    this.writtenPresence = presence;
  }

  writeMemberEvent({ actorId, event }: MemberEvent): void {
    if (this.visibleMemberIds.includes(actorId)) this.stream.writeEvent(event);
  }
}
