import type { PushMessage, PushResult, PushSender, PushTarget } from './PushSender.ts';

type ClosablePushSender = PushSender & { close(): Promise<void> };

/** A provider is undefined when the server has no credentials for it. */
export interface PushProviders {
  apns?: { sandbox: ClosablePushSender; production: ClosablePushSender };
  fcm?: PushSender;
}

/** Routes each notification to the provider that issued the device token. */
export class NotificationGateway implements PushSender {
  constructor(private readonly providers: PushProviders) {}

  async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
    const { apns, fcm } = this.providers;
    const sender = target.platform === 'ios' ? apns?.[target.apnsEnvironment ?? 'production'] : fcm;
    if (!sender) {
      return {
        status: 'misconfigured',
        reason: `No push credentials are configured for platform ${target.platform}`,
      };
    }
    return sender.sendNotification(target, message);
  }

  /** Closes the APNs connections, which would otherwise keep the process alive. */
  async close(): Promise<void> {
    const { apns } = this.providers;
    await Promise.all([apns?.sandbox.close(), apns?.production.close()]);
  }
}
