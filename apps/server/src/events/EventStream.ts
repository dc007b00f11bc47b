import type { CapsuleEvent } from '@capsule/contract';

export const MAX_BUFFERED_BYTES = 64 * 1024;

const encoder = new TextEncoder();

/**
 * The body of one server-sent event response. Hono's `streamSSE` queues writes without a bound,
 * whereas this stream ends when its reader falls `MAX_BUFFERED_BYTES` behind.
 */
export class EventStream {
  readonly body: ReadableStream<Uint8Array>;
  /** Undefined once the stream has ended. */
  private controller: ReadableStreamDefaultController<Uint8Array> | undefined;

  /**
   * @param request Retained, because a collected `Request` no longer forwards aborts to its signal.
   * @param onClose Called once, whichever side ends the stream.
   */
  constructor(
    private readonly request: Request,
    private readonly onClose: () => void,
  ) {
    this.body = new ReadableStream<Uint8Array>(
      {
        start: (controller) => void (this.controller = controller),
        cancel: () => this.release(),
      },
      new ByteLengthQueuingStrategy({ highWaterMark: MAX_BUFFERED_BYTES }),
    );
    request.signal.addEventListener('abort', this.close);
  }

  writeEvent(event: CapsuleEvent): void {
    this.writeText(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`);
  }

  writeHeartbeat(): void {
    this.writeText(': heartbeat\n\n');
  }

  /** The reader still receives what was written before. */
  readonly close = (): void => {
    this.controller?.close();
    this.release();
  };

  private writeText(text: string): void {
    if (!this.controller) return;
    this.controller.enqueue(encoder.encode(text));
    if ((this.controller.desiredSize ?? 0) <= 0) this.close();
  }

  private release(): void {
    if (!this.controller) return;
    this.controller = undefined;
    this.request.signal.removeEventListener('abort', this.close);
    this.onClose();
  }
}
