import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { getCollapseId, PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS } from './deliveryOptions.ts';
import type { PushMessage, PushResult, PushSender, PushTarget } from './PushSender.ts';

const INVALID_TOKEN_REASONS = ['Unregistered', 'ExpiredToken'];

/** Delivers to one APNs environment over a persistent HTTP/2 connection. */
export class ApnsSender implements PushSender {
  private readonly providerOptions: ProviderOptions;
  private provider: apn.Provider;

  /** `topic` is the app's bundle identifier. */
  constructor(
    private readonly topic: string,
    providerOptions: ProviderOptions,
  ) {
    this.providerOptions = {
      requestTimeout: PUSH_TIMEOUT_MS,
      // The outbox retries, with backoff.
      connectionRetryLimit: 0,
      ...providerOptions,
    };
    this.provider = new apn.Provider(this.providerOptions);
  }

  async sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult> {
    const notification = new apn.Notification({
      topic: this.topic,
      pushType: 'alert',
      priority: 10,
      collapseId: getCollapseId(message),
      // APNs compares this with real time, so it does not come from the injected Clock.
      expiry: Math.floor(Date.now() / 1000) + PUSH_TTL_SECONDS,
      alert: { title: message.title, body: message.body },
      sound: 'default',
      // expo-notifications reads `content.data` from the top-level `body` key only.
      payload: { body: message.data },
    });
    const { provider } = this;
    // The token comes from a client and becomes a segment of the request path.
    const { failed } = await provider.send(notification, encodeURIComponent(target.token));
    const [failure] = failed;
    if (failure && failure.status === undefined) {
      this.replaceProvider(provider);
    }
    return failure ? classifyFailure(failure) : { status: 'delivered' };
  }

  close(): Promise<void> {
    return this.provider.shutdown();
  }

  /** node-apn keeps using an unresponsive connection, on which every request times out. */
  private replaceProvider(failedProvider: apn.Provider): void {
    // A concurrent request on the same connection may have replaced it already.
    if (this.provider === failedProvider) {
      this.provider = new apn.Provider(this.providerOptions);
      void failedProvider.shutdown();
    }
  }
}

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  // node-apn gives no `response` for a connection failure, a timeout, a 500, or an expired
  // provider token, which it has already replaced for the next attempt.
  if (status === undefined || response === undefined) {
    return { status: 'retryable', reason: `APNs request failed: ${error?.message}` };
  }
  const reason = `APNs responded ${status} ${response.reason}`;
  if (status === 410 && INVALID_TOKEN_REASONS.includes(response.reason)) {
    return { status: 'invalid_token', reason };
  }
  if (status === 429 || status >= 500 || response.reason === 'IdleTimeout') {
    return { status: 'retryable', reason };
  }
  // Includes BadDeviceToken, which APNs also returns for a valid token of the other environment.
  return { status: 'misconfigured', reason };
}
