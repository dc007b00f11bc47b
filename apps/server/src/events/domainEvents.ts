import type { EventEmitter } from 'node:events';

import type { CapsuleOpen, CapsuleStatus, Reply } from '@capsule/contract';

/** Emitted in this process, after the change has committed. */
export interface DomainEvents {
  capsuleStatusChanged: [{ capsuleId: string; status: CapsuleStatus }];
  capsuleOpened: [CapsuleOpen & { capsuleId: string }];
  replySaved: [{ capsuleId: string; reply: Reply }];
  replyDeleted: [{ capsuleId: string; userId: string; replyId: string }];
  /** A session of the user ended, or a membership or block that involves the user changed. */
  accessChanged: [{ userId: string }];
}

export type DomainEventEmitter = EventEmitter<DomainEvents>;
