import { createTransport, type Transporter } from 'nodemailer';

import { EmailRejectedError, type EmailContent, type Mailer } from './Mailer.ts';

const SMTP_TIMEOUT_MS = 8000;

/**
 * Only a reply about the mailbox itself counts: 550 to 553 at RCPT TO, unless its enhanced status
 * is 5.7.x (policy, such as a denied relay). The rest is configuration, which an operator can fix.
 */
function isRecipientRejection(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^55[0-3](?![ -]5\.7\.)/.test(response);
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
