import { CapsuleEvent, EVENT_STREAM_HEARTBEAT_MS } from '@capsule/contract';
import { type } from 'arktype';
import { createParser } from 'eventsource-parser';

import type { ApiClient } from '../../api/ApiClient';
import { isPermanentError } from '../../api/ApiError';

export const IDLE_TIMEOUT_MS = 2.5 * EVENT_STREAM_HEARTBEAT_MS;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;

const CapsuleEventJson = type('string.json.parse').pipe(CapsuleEvent);

export interface CapsuleEventListener {
  /** Events sent while there was no connection are not replayed. */
  onConnect: () => void;
  onEvent: (event: CapsuleEvent) => void;
  onDisconnect: () => void;
  /** The server refused the stream permanently. No reconnection follows. */
  onRefusal: () => void;
}

/** Exponential backoff. The jitter spreads out the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** The server-sent events of one capsule. It reconnects until `close` is called. */
export class CapsuleEventStream {
  private abortController: AbortController | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(
    private readonly api: ApiClient,
    private readonly capsuleId: string,
    private readonly listener: CapsuleEventListener,
  ) {}

  open(): void {
    const startedAtMs = Date.now();
    this.readEvents().then(
      () => this.handleDisconnect(startedAtMs, null),
      (error: unknown) => this.handleDisconnect(startedAtMs, error),
    );
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.abortConnection();
  }

  private async readEvents(): Promise<void> {
    this.abortController = new AbortController();
    this.restartIdleTimer();
    const response = await this.api.request('GET', `/capsules/${this.capsuleId}/events`, {
      headers: { Accept: 'text/event-stream' },
      signal: this.abortController.signal,
      timeoutMs: null,
    });
    if (this.isClosed || !response.body) return;
    this.listener.onConnect();

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ data }) => this.dispatchEvent(data) });
    while (true) {
      const chunk = await reader.read();
      if (chunk.done || this.isClosed) return;
      this.restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  private dispatchEvent(data: string): void {
    const event = CapsuleEventJson(data);
    // A newer server may send event types that this version does not know.
    if (!(event instanceof type.errors)) this.listener.onEvent(event);
  }

  /** A mobile network can drop a connection without closing it. Only the heartbeat reveals that. */
  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.abortConnection(), IDLE_TIMEOUT_MS);
  }

  private abortConnection(): void {
    clearTimeout(this.idleTimer);
    this.abortController?.abort();
  }

  private handleDisconnect(startedAtMs: number, error: unknown): void {
    this.abortConnection();
    if (this.isClosed) return;
    this.listener.onDisconnect();
    if (isPermanentError(error)) {
      this.listener.onRefusal();
      return;
    }
    if (Date.now() - startedAtMs >= STABLE_CONNECTION_MS) this.failureCount = 0;
    this.retryTimer = setTimeout(() => this.open(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}
