import { createTransport, type Transporter } from 'nodemailer';

import { EmailRejectedError, type EmailContent, type Mailer } from './Mailer.ts';

const SMTP_TIMEOUT_MS = 8000;

/**
 * Replies that say that the mailbox does not exist or is disabled, by enhanced status (RFC 3463) or
 * in words. Any other 55x, such as a denied relay or a sending quota, can pass or be fixed.
 */
const MAILBOX_REJECTION_PATTERN =
  /^55\d[ -](5\.1\.(1|2|3|6|10)\b|5\.2\.1\b|.*(user unknown|unknown user|no such (user|mailbox)))/i;

function isRecipientRejection(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && MAILBOX_REJECTION_PATTERN.test(response);
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendEmail(recipient: string, content: EmailContent): Promise<void> {
    try {
      await this.transporter.sendMail({
        ...content,
        from: this.sender,
        to: { name: '', address: recipient },
      });
    } catch (error) {
      if (!isRecipientRejection(error)) throw error;
      throw new EmailRejectedError('The SMTP server rejected the recipient', { cause: error });
    }
  }
}
