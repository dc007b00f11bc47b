import { VERIFICATION_CODE_LENGTH } from '@capsule/contract';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../loopback.ts';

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

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _session, callback) => {
      this.recordEmail(stream).then(() => callback(), callback);
    },
  });

  /** Listens on a free port and returns the SMTP URL. */
  async start(): Promise<string> {
    this.server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
    const listener = this.server.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    return `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(() => resolve()));
  }

  private async recordEmail(stream: Readable): Promise<void> {
    const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    const email = { to: to?.[0]?.address ?? '', subject, text, html, code, receivedAt: new Date() };
    this.emails.push(email);
    this.emit('email', email);
  }
}
