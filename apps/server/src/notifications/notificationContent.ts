import type { EmailContent } from '../email/Mailer.ts';
import { PRODUCT_NAME, renderEmail } from '../email/renderEmail.ts';
import type { PushMessage } from '../push/PushSender.ts';
import type { Delivery } from './Delivery.ts';

const TEXT_BY_TYPE = {
  sent: {
    title: 'New capsule',
    explanation: 'It stays sealed until the day it opens, and we’ll tell you when that day comes.',
    linkLabel: 'See the countdown',
  },
  ready: {
    title: 'Ready to open',
    explanation: 'The wait is over. It will be there whenever you’re ready.',
    linkLabel: 'Open your capsule',
  },
};

/** Names the creator only: a lock screen or an inbox must not show the title or content. */
function formatSummary({ type, role, creatorName }: Delivery): string {
  if (type === 'sent') return `${creatorName ?? 'Someone'} sent you a capsule`;
  if (role === 'creator') return 'A capsule you sealed is ready to open';
  if (creatorName === null) return 'A capsule for you is ready to open';
  return `A capsule from ${creatorName} is ready to open`;
}

export function buildPushMessage(delivery: Delivery): PushMessage {
  const { capsuleId, type } = delivery;
  return {
    title: TEXT_BY_TYPE[type].title,
    body: `${formatSummary(delivery)}.`,
    data: { capsuleId, type },
  };
}

export function renderNotificationEmail(delivery: Delivery): EmailContent {
  const { title, explanation, linkLabel } = TEXT_BY_TYPE[delivery.type];
  const summary = formatSummary(delivery);
  return renderEmail({
    subject: summary,
    heading: title,
    paragraph: `${summary}. ${explanation}`,
    link: { label: linkLabel, url: `capsule://capsule/${delivery.capsuleId}` },
    footer: `The link opens the app on your phone. No app? Install ${PRODUCT_NAME} and sign in with this email address. You’ll find the capsule in your Library.`,
  });
}
