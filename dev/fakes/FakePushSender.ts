import { EventEmitter } from 'node:events';

import type {
  PushMessage,
  PushResult,
  PushSender,
  PushTarget,
} from '../../apps/server/src/push/PushSender.ts';

export interface RecordedPush extends PushMessage {
  token: string;
  sentAt: Date;
}

/** Records each push and emits it, instead of sending it to APNs or FCM. */
export class FakePushSender extends EventEmitter<{ push: [RecordedPush] }> implements PushSender {
  /** Oldest first. */
  readonly pushes: RecordedPush[] = [];

  sendNotification({ token }: PushTarget, message: PushMessage): Promise<PushResult> {
    const push = { ...message, token, sentAt: new Date() };
    this.pushes.push(push);
    this.emit('push', push);
    return Promise.resolve({ status: 'delivered' });
  }
}
