import type { EmailContent, Mailer } from '../../src/email/Mailer.ts';

export class FakeMailer implements Mailer {
  readonly emails: (EmailContent & { recipient: string })[] = [];
  /** While set, every send rejects with it. */
  error: Error | null = null;

  async sendEmail(recipient: string, content: EmailContent) {
    if (this.error) throw this.error;
    this.emails.push({ ...content, recipient });
  }

  listEmails(recipient: string) {
    return this.emails.filter((email) => email.recipient === recipient);
  }

  getLatestCode(recipient: string) {
    const codes = this.listEmails(recipient).flatMap(({ text }) => text.match(/^\d{6}$/m) ?? []);
    if (codes.length === 0) throw new Error(`No code was sent to ${recipient}`);
    return codes[codes.length - 1];
  }
}
