import { CapsuleEvent } from '@capsule/contract';

import type { TestClient } from '../support/TestClient.ts';

/** Resolves once the server has written the initial status and presence. */
export async function openEventStream(client: TestClient, capsulePath: string, init?: RequestInit) {
  const response = await client.fetch(`${capsulePath}/events`, init);
  if (!response.ok) throw new Error(`The event stream returned ${response.status}`);
  const reader = response.body.getReader();
  const decoder = new TextDecoder();

  /** In process, one chunk is one message. Returns null at the end of the stream. */
  async function readMessage() {
    const { done, value } = await reader.read();
    return done ? null : decoder.decode(value);
  }

  /** Skips heartbeats. Returns null at the end of the stream. */
  async function readEvent() {
    const message = await readMessage();
    if (message === null) return null;
    const data = message.match(/^data: (.*)$/m)?.[1];
    return data === undefined ? readEvent() : CapsuleEvent.assert(JSON.parse(data));
  }

  async function readUntilEnd() {
    const events = [];
    for (let event = await readEvent(); event; event = await readEvent()) events.push(event);
    return events;
  }

  return {
    headers: response.headers,
    initialEvents: [await readEvent(), await readEvent()],
    readMessage,
    readEvent,
    readUntilEnd,
    cancel: () => reader.cancel(),
  };
}

export function buildPresenceEvent(...users: { id: string }[]) {
  return { type: 'presence', userIds: users.map(({ id }) => id) };
}
