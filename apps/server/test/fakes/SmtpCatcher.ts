import { VERIFICATION_CODE_LENGTH } from '@capsule/contract';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${VERIFICATION_CODE_LENGTH}}\\b`);

export interface CaughtEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The verification code, if the message has one. */
  code: string | null;
  receivedAt: Date;
}

/** An SMTP server on loopback that records messages instead of delivering them. */
export class SmtpCatcher extends EventEmitter<{ email: [CaughtEmail] }> {
  /** Oldest first. */
  readonly emails: CaughtEmail[] = [];
  /** While set, every recipient is refused with its message and `responseCode`. */
  recipientError: Error | null = null;
  private server: SMTPServer | null = null;

  /** Returns the SMTP URL. Port 0 selects a free port. It can be called again after `stop`. */
  async start(port = 0): Promise<string> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: (_address, _session, callback) => callback(this.recipientError),
      onData: (stream, _session, callback) => {
        this.recordEmail(stream).then(() => callback(), callback);
      },
    });
    this.server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = null;
    if (server) await new Promise<void>((resolve) => server.close(() => resolve()));
  }

  private async recordEmail(stream: Readable): Promise<void> {
    const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    const email = { to: to?.[0]?.address ?? '', subject, text, html, code, receivedAt: new Date() };
    this.emails.push(email);
    this.emit('email', email);
  }
}
