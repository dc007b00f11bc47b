import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback HTTP server that records requests and answers each with `response`. */
export class FakeHttpServer {
  readonly requests: { url: URL; headers: IncomingHttpHeaders; body: string }[] = [];
  /** A string body is sent verbatim and an object as JSON. Null leaves requests unanswered. */
  response: { status: number; body: object | string } | null = { status: 200, body: {} };
  url = '';

  private readonly server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', this.url);
    this.requests.push({ url, headers: request.headers, body: await text(request) });
    if (this.response) {
      const { status, body } = this.response;
      response.writeHead(status, { 'Content-Type': 'application/json' });
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });

  static async start() {
    const fake = new FakeHttpServer();
    await once(fake.server.listen(0, '127.0.0.1'), 'listening');
    fake.url = `http://127.0.0.1:${(fake.server.address() as AddressInfo).port}`;
    return fake;
  }

  async close() {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }
}
