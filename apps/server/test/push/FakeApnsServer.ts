import { once } from 'node:events';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import forge from 'node-forge';
import { DAY_MS } from '../../src/Clock.ts';
import { generateRsaKeyPair } from './pushFixtures.ts';

function createLoopbackCertificate() {
  const { publicKey, privateKey } = generateRsaKeyPair();
  const name = [{ name: 'commonName', value: 'localhost' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

const tlsOptions = createLoopbackCertificate();

/** A loopback HTTP/2 server that answers in the format that Apple documents for APNs. */
export class FakeApnsServer {
  readonly requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  /** Null leaves requests unanswered. */
  response: { status: number; reason?: string } | null = { status: 200 };
  connectionOptions = { address: 'localhost', port: 0, ca: [tlsOptions.cert] };

  readonly sessions: Http2Session[] = [];
  private readonly server = createSecureServer(tlsOptions, async (request, response) => {
    this.requests.push({ headers: request.headers, body: await text(request) });
    if (this.response) {
      const { status, reason } = this.response;
      response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
    }
  });

  static async start() {
    const fake = new FakeApnsServer();
    fake.server.on('session', (session) => fake.sessions.push(session));
    await once(fake.server.listen(0, '127.0.0.1'), 'listening');
    fake.connectionOptions.port = (fake.server.address() as AddressInfo).port;
    return fake;
  }

  async close() {
    this.sessions.forEach((session) => session.destroy());
    await new Promise((resolve) => this.server.close(resolve));
  }
}
