import type { Dependencies } from '../dependencies.ts';
import { EmailRejectedError } from '../email/Mailer.ts';
import type { DeliveryTransport } from './Delivery.ts';
import { renderNotificationEmail } from './notificationContent.ts';

/** SMTP servers limit the connections of one client, and sign-in codes need some too. */
export const EMAIL_CONCURRENCY = 5;

export function createEmailTransport({
  logger,
  mailer,
}: Pick<Dependencies, 'logger' | 'mailer'>): DeliveryTransport {
  return {
    channel: 'email',
    concurrency: EMAIL_CONCURRENCY,
    async sendDelivery(delivery) {
      const { email, openedAt, capsuleId, userId, attemptCount } = delivery;
      if (openedAt !== null) return 'discarded';
      try {
        await mailer.sendEmail(email, renderNotificationEmail(delivery));
        return 'delivered';
      } catch (error) {
        logger.warn({ err: error, capsuleId, userId, attemptCount }, 'Notification email failed');
        return error instanceof EmailRejectedError ? 'discarded' : 'retry';
      }
    },
  };
}
