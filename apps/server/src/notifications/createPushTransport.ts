import type { Dependencies } from '../dependencies.ts';
import type { PushTarget } from '../push/PushSender.ts';
import type { DeliveryTransport } from './Delivery.ts';
import { buildPushMessage } from './notificationContent.ts';
import { deletePushToken } from './pushTokenRepository.ts';

export const PUSH_CONCURRENCY = 100;
export const MAX_PUSH_RETRY_COUNT = 3;

export function createPushTransport(
  { database, logger, pushSender }: Pick<Dependencies, 'database' | 'logger' | 'pushSender'>,
  platform: PushTarget['platform'],
): DeliveryTransport {
  return {
    channel: platform,
    concurrency: PUSH_CONCURRENCY,
    async sendDelivery(delivery) {
      const { token, apnsEnvironment, capsuleId, userId, attemptCount } = delivery;
      if (token === null) return 'undeliverable';

      const target = { token, platform, apnsEnvironment };
      const result = await pushSender.sendNotification(target, buildPushMessage(delivery));
      if (result.status === 'delivered') return 'delivered';

      logger.warn({ ...result, platform, capsuleId, userId, attemptCount }, 'Push failed');
      if (result.status === 'invalid_token') await deletePushToken(database, token);
      const canRetry = result.status === 'retryable' && attemptCount <= MAX_PUSH_RETRY_COUNT;
      return canRetry ? 'retry' : 'undeliverable';
    },
  };
}
