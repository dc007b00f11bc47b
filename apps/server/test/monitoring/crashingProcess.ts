// Child process of sentry.test.ts. Arguments: the failure mode and an optional DSN.
import { createServer } from 'node:http';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createLogger } from '../../src/monitoring/createLogger.ts';
import { createSentryErrorReporter } from '../../src/monitoring/createSentryErrorReporter.ts';
import { registerFatalErrorHandler } from '../../src/monitoring/registerFatalErrorHandler.ts';
import { createErrorQuoting, userData } from './errorFixtures.ts';

const [failureMode, dsn] = process.argv.slice(2);
const errorReporter = createSentryErrorReporter(dsn);
registerFatalErrorHandler(createLogger(), errorReporter);

const server = createServer(() => {
  const error = createErrorQuoting(Object.values(userData).join(' '));
  errorReporter.reportError(error, { userId: 'user-1' });
  if (failureMode === 'exception') {
    throw error;
  }
  void Promise.reject(error);
});
await once(server.listen(0, '127.0.0.1'), 'listening');

const { port } = server.address() as AddressInfo;
await fetch(`http://127.0.0.1:${port}/media?sig=${userData.token}`, {
  method: 'POST',
  headers: { Authorization: `Bearer ${userData.token}` },
  body: JSON.stringify(userData),
});
