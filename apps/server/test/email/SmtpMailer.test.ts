import { EmailRejectedError } from '../../src/email/Mailer.ts';
import { SmtpMailer } from '../../src/email/SmtpMailer.ts';
import { SmtpCatcher } from '../fakes/SmtpCatcher.ts';

const CONTENT = { subject: 'Zoë 🌿', text: 'Hello', html: '<p>Hello</p>' };

let smtp, mailer;

beforeEach(async () => {
  smtp = new SmtpCatcher();
  mailer = new SmtpMailer(await smtp.start(), 'Capsule <hello@example.com>');
});

afterEach(() => smtp.stop());

it('delivers a non-ASCII subject', async () => {
  await mailer.sendEmail('mia@example.com', CONTENT);
  expect(smtp.emails).toMatchObject([{ to: 'mia@example.com', subject: 'Zoë 🌿' }]);
});

it.each([
  [550, '5.1.1 The email account does not exist', true],
  [550, 'No such user here', true],
  [550, 'relay not permitted', false],
  [553, '5.1.8 Sender address rejected', false],
  [550, '5.4.5 Daily sending quota exceeded', false],
  [451, '4.7.1 Try again later', false],
])('treats the reply %i %s as permanent: %s', async (responseCode, message, isPermanent) => {
  smtp.recipientError = Object.assign(new Error(message), { responseCode });
  const error = await mailer.sendEmail('mia@example.com', CONTENT).catch((reason) => reason);
  expect([error instanceof Error, error instanceof EmailRejectedError]).toEqual([
    true,
    isPermanent,
  ]);
});
