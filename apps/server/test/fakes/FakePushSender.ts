import type { PushMessage, PushResult, PushSender, PushTarget } from '../../src/push/PushSender.ts';

export interface PushAttempt {
  target: PushTarget;
  message: PushMessage;
}

export class FakePushSender implements PushSender {
  /** Every call, whatever its result. */
  readonly attempts: PushAttempt[] = [];
  /** The calls whose result was `delivered`. */
  readonly deliveries: PushAttempt[] = [];
  /** Replace it to simulate failures. A pending promise simulates a slow provider. */
  getResult: (attempt: PushAttempt) => PushResult | Promise<PushResult> = () => ({
    status: 'delivered',
  });

  /** Answers every subsequent call with `result`. */
  setResult(result: PushResult): void {
    this.getResult = () => result;
  }

  async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
    const attempt = { target, message };
    this.attempts.push(attempt);
    const result = await this.getResult(attempt);
    if (result.status === 'delivered') {
      this.deliveries.push(attempt);
    }
    return result;
  }
}
