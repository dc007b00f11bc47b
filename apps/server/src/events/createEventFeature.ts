import { EVENT_STREAM_HEARTBEAT_MS, type CapsuleEvent } from '@capsule/contract';

import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { CapsuleEventBroker } from './CapsuleEventBroker.ts';
import type { DomainEventEmitter } from './domainEvents.ts';
import { createEventRoutes } from './eventRoutes.ts';

function forwardDomainEvents(domainEvents: DomainEventEmitter, broker: CapsuleEventBroker): void {
  function publishEvent(capsuleId: string, actorId: string, event: CapsuleEvent): void {
    void broker.updateCapsule(capsuleId, { actorId, event });
  }

  domainEvents.on('accessChanged', ({ userId }) => broker.updateUser(userId));
  domainEvents.on('capsuleStatusChanged', ({ capsuleId }) => void broker.updateCapsule(capsuleId));
  domainEvents.on('capsuleOpened', ({ capsuleId, userId, openedAt }) =>
    publishEvent(capsuleId, userId, { type: 'open', userId, openedAt }),
  );
  domainEvents.on('replySaved', ({ capsuleId, reply }) =>
    publishEvent(capsuleId, reply.author.id, { type: 'reply', reply }),
  );
  domainEvents.on('replyDeleted', ({ capsuleId, userId, replyId }) =>
    publishEvent(capsuleId, userId, { type: 'reply-deleted', replyId }),
  );
}

export function createEventFeature(dependencies: Dependencies): Feature {
  const broker = new CapsuleEventBroker(dependencies);
  forwardDomainEvents(dependencies.domainEvents, broker);

  return {
    routes: createEventRoutes(dependencies, broker),
    jobs: [
      {
        name: 'writeEventStreamHeartbeats',
        intervalMs: EVENT_STREAM_HEARTBEAT_MS,
        run: () => broker.writeHeartbeats(),
      },
    ],
    close: () => broker.close(),
  };
}
