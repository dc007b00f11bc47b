import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { Dependencies } from '../dependencies.ts';
import { EventStream } from './EventStream.ts';
import { Subscriber, type MemberEvent, type SubscriberKey } from './Subscriber.ts';
import { SubscriberRegistry } from './SubscriberRegistry.ts';

/** One more ends the user's oldest stream, which is most likely a dead connection. */
export const MAX_STREAM_COUNT_PER_USER = 10;

type BrokerDependencies = Pick<Dependencies, 'database' | 'logger' | 'errorReporter'>;

/**
 * Writes each capsule's events to its subscribers. Access is reread from the database before every
 * write, so a change made by another process applies too.
 */
export class CapsuleEventBroker {
  private readonly subscribers = new SubscriberRegistry();
  /** Runs one update at a time, so that events keep their order. */
  private readonly enqueueUpdate = pLimit(1);
  private isClosed = false;

  constructor(private readonly dependencies: BrokerDependencies) {}

  /** Returns the response body, which starts with the status, the presence and `initialEvent`. */
  subscribe(
    key: SubscriberKey,
    request: Request,
    initialEvent?: MemberEvent,
  ): ReadableStream<Uint8Array> {
    const stream = new EventStream(request, () => {
      this.subscribers.remove(subscriber);
      void this.updateCapsule(key.capsuleId);
    });
    const subscriber = new Subscriber(key, stream);
    this.subscribers.add(subscriber);
    if (this.isClosed || request.signal.aborted) stream.close();

    const excess = this.subscribers.listByUser(key.userId).slice(0, -MAX_STREAM_COUNT_PER_USER);
    for (const oldSubscriber of excess) oldSubscriber.stream.close();

    void this.updateCapsule(key.capsuleId).then(() => {
      if (initialEvent) subscriber.writeMemberEvent(initialEvent);
    });
    return stream.body;
  }

  /** Writes what changed in status and presence, and then `memberEvent`. Never rejects. */
  async updateCapsule(capsuleId: string, memberEvent?: MemberEvent): Promise<void> {
    if (this.subscribers.listByCapsule(capsuleId).length === 0) return;
    await this.enqueueUpdate(async () => {
      await this.writeUpdate(capsuleId, memberEvent).catch((error: unknown) => {
        this.dependencies.logger.error({ err: error, capsuleId }, 'Event stream update failed');
        this.dependencies.errorReporter.reportError(error, {});
        // The clients reconnect and refetch what they missed.
        this.closeStreams(capsuleId);
      });
      // Queries resolve as microtasks, so a long queue would otherwise block the event loop.
      if (this.enqueueUpdate.pendingCount > 0) await yieldToEventLoop();
    });
  }

  /** Updates every capsule for which the user has an open stream. */
  updateUser(userId: string): void {
    for (const { key } of this.subscribers.listByUser(userId)) {
      void this.updateCapsule(key.capsuleId);
    }
  }

  async writeHeartbeats(): Promise<void> {
    for (const capsuleId of this.subscribers.listCapsuleIds()) {
      await this.updateCapsule(capsuleId);
      for (const { stream } of this.subscribers.listByCapsule(capsuleId)) stream.writeHeartbeat();
      await yieldToEventLoop();
    }
  }

  /** Ends all streams, and resolves once no update uses the database. */
  async close(): Promise<void> {
    this.isClosed = true;
    for (const capsuleId of this.subscribers.listCapsuleIds()) this.closeStreams(capsuleId);
    await this.enqueueUpdate(() => {});
  }

  private async writeUpdate(capsuleId: string, memberEvent?: MemberEvent): Promise<void> {
    const subscribers = this.subscribers.listByCapsule(capsuleId);
    for (const subscriber of subscribers)
      await subscriber.refreshAccess(this.dependencies.database);

    const remaining = this.subscribers.listByCapsule(capsuleId);
    const presentUserIds = new Set(remaining.map(({ key }) => key.userId));
    for (const subscriber of subscribers) {
      subscriber.writePresence(presentUserIds);
      if (memberEvent) subscriber.writeMemberEvent(memberEvent);
    }
  }

  private closeStreams(capsuleId: string): void {
    for (const { stream } of this.subscribers.listByCapsule(capsuleId)) stream.close();
  }
}
