import { ApiClient } from '../../src/api/ApiClient';
import { ServerClock } from '../../src/api/ServerClock';
import {
  CapsuleEventStream,
  IDLE_TIMEOUT_MS,
} from '../../src/features/together/CapsuleEventStream';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

const PRESENCE_EVENT = { type: 'presence', userIds: ['mia'] };
const FIRST_RETRY_DELAY_MS = 1000;

function encodeEvent(event: object) {
  return new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);
}

function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ error: { code, message: code } }), { status });
}

/** Opens a stream against a server whose response bodies the test writes by hand. */
async function openStream(createResponse?: () => Response) {
  const connections: { body: ReadableStreamDefaultController; signal: AbortSignal }[] = [];
  const fetch = jest.fn(async (_url: string, init: RequestInit) => {
    if (createResponse) return createResponse();
    const signal = init.signal as AbortSignal;
    return new Response(
      new ReadableStream({
        start(body) {
          connections.push({ body, signal });
          signal.addEventListener('abort', () => body.error(new Error('Request aborted')));
        },
      }),
    );
  });
  const clock = new ServerClock(new FakeKeyValueStorage());
  const api = new ApiClient({ serverUrl: 'http://localhost', fetch, clock, token: 'token' });
  const listener = {
    onConnect: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onRefusal: jest.fn(),
  };
  const stream = new CapsuleEventStream(api, 'capsule-id', listener);
  stream.open();
  await jest.advanceTimersByTimeAsync(0);

  async function writeBytes(bytes: Uint8Array) {
    connections.at(-1)?.body.enqueue(bytes);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { stream, listener, fetch, connections, writeBytes };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  // The largest jitter, so each retry delay equals its upper bound.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('CapsuleEventStream', () => {
  it('delivers an event', async () => {
    const { listener, writeBytes } = await openStream();

    await writeBytes(encodeEvent(PRESENCE_EVENT));

    expect(listener.onEvent.mock.calls).toEqual([[PRESENCE_EVENT]]);
  });

  it('decodes a character that is split across chunks', async () => {
    const { listener, writeBytes } = await openStream();
    const event = { type: 'reply-deleted', replyId: '🍒' };
    const bytes = encodeEvent(event);
    const splitIndex = bytes.indexOf(0xf0) + 2;

    await writeBytes(bytes.slice(0, splitIndex));
    await writeBytes(bytes.slice(splitIndex));

    expect(listener.onEvent.mock.calls).toEqual([[event]]);
  });

  it('skips an event of an unknown type', async () => {
    const { listener, writeBytes } = await openStream();

    await writeBytes(encodeEvent({ type: 'reaction' }));
    await writeBytes(encodeEvent(PRESENCE_EVENT));

    expect(listener.onEvent.mock.calls).toEqual([[PRESENCE_EVENT]]);
  });

  it('reconnects after the server ends the stream', async () => {
    const { listener, connections } = await openStream();

    connections[0]?.body.close();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(listener.onConnect).toHaveBeenCalledTimes(2);
  });

  it('reconnects when the heartbeat stops', async () => {
    const { listener } = await openStream();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

    expect(listener.onConnect).toHaveBeenCalledTimes(2);
  });

  it('stays connected while heartbeats arrive', async () => {
    const { listener, writeBytes } = await openStream();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
    await writeBytes(new TextEncoder().encode(': heartbeat\n\n'));
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('doubles the retry delay after each failure, up to 30 s', async () => {
    const startedAtMs = Date.now();
    const requestTimesSec: number[] = [];
    await openStream(() => {
      requestTimesSec.push((Date.now() - startedAtMs) / 1000);
      return createErrorResponse(503, 'database_timeout');
    });

    await jest.advanceTimersByTimeAsync(100_000);

    expect(requestTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('reports lost access', async () => {
    const { listener } = await openStream(() => createErrorResponse(404, 'not_found'));

    expect(listener.onRefusal).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect after losing access', async () => {
    const { fetch } = await openStream(() => createErrorResponse(404, 'not_found'));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('aborts the request when closed', async () => {
    const { stream, connections } = await openStream();

    stream.close();

    expect(connections[0]?.signal.aborted).toBe(true);
  });

  it('cancels a scheduled retry when closed', async () => {
    const { stream, fetch } = await openStream(() => createErrorResponse(500, 'internal_error'));

    stream.close();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
