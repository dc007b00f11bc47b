import type { Subscriber } from './Subscriber.ts';

type SubscriberIndex = Map<string, Subscriber[]>;

function addToIndex(index: SubscriberIndex, id: string, subscriber: Subscriber): void {
  index.set(id, [...(index.get(id) ?? []), subscriber]);
}

function removeFromIndex(index: SubscriberIndex, id: string, subscriber: Subscriber): void {
  const remaining = (index.get(id) ?? []).filter((other) => other !== subscriber);
  if (remaining.length > 0) index.set(id, remaining);
  else index.delete(id);
}

/** The open streams, oldest first. A returned list is unaffected by later changes. */
export class SubscriberRegistry {
  private readonly byCapsuleId: SubscriberIndex = new Map();
  private readonly byUserId: SubscriberIndex = new Map();

  add(subscriber: Subscriber): void {
    addToIndex(this.byCapsuleId, subscriber.key.capsuleId, subscriber);
    addToIndex(this.byUserId, subscriber.key.userId, subscriber);
  }

  remove(subscriber: Subscriber): void {
    removeFromIndex(this.byCapsuleId, subscriber.key.capsuleId, subscriber);
    removeFromIndex(this.byUserId, subscriber.key.userId, subscriber);
  }

  listByCapsule(capsuleId: string): readonly Subscriber[] {
    return this.byCapsuleId.get(capsuleId) ?? [];
  }

  listByUser(userId: string): readonly Subscriber[] {
    return this.byUserId.get(userId) ?? [];
  }

  listCapsuleIds(): string[] {
    return [...this.byCapsuleId.keys()];
  }
}
