export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

/** The SMTP server refused this recipient or message for good. Any other failure may pass. */
export class EmailRejectedError extends Error {
  override readonly name = 'EmailRejectedError';
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
}
