import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

/** Longer than the idle timeout of common proxies, which would otherwise reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_GRACE_PERIOD_MS = 5000;

export interface HttpServer {
  port: number;
  /** Stops listening, lets requests in progress finish, and then closes what remains. */
  close(): Promise<void>;
}

export async function startHttpServer(
  fetch: Parameters<typeof getRequestListener>[0],
  address: { host: string; port: number },
): Promise<HttpServer> {
  const handleRequest = getRequestListener(fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    void handleRequest(request, response);
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
      const graceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(graceTimer);
    },
  };
}
