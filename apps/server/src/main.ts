import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';

import { createApplication } from './app.ts';
import { systemClock } from './Clock.ts';
import { BYTES_PER_GIGABYTE, readConfiguration } from './configuration.ts';
import { openDatabase } from './database/openDatabase.ts';
import { getDataPaths } from './dataPaths.ts';
import { SmtpMailer } from './email/SmtpMailer.ts';
import { createClientAddressResolver } from './http/createClientAddressResolver.ts';
import { startHttpServer } from './http/startHttpServer.ts';
import { startJobs } from './jobs/startJobs.ts';
import { DiskMediaStore } from './media/DiskMediaStore.ts';
import { createLogger } from './monitoring/createLogger.ts';
import { createSentryErrorReporter } from './monitoring/createSentryErrorReporter.ts';
import { registerFatalErrorHandler } from './monitoring/registerFatalErrorHandler.ts';
import { createNotificationGateway } from './push/createNotificationGateway.ts';
import { NormalsWeatherSource } from './weather/NormalsWeatherSource.ts';
import { OpenMeteoWeatherSource } from './weather/OpenMeteoWeatherSource.ts';

/** Returns the function that shuts the server down. */
async function startServer(): Promise<() => Promise<void>> {
  const configuration = readConfiguration(process.env);
  const { DATA_DIRECTORY, PUBLIC_URL, WEATHER_API_URL } = configuration;
  const paths = getDataPaths(DATA_DIRECTORY);
  // No other local user may read the files that the server creates.
  process.umask(0o077);
  await mkdir(DATA_DIRECTORY, { recursive: true });

  const logger = createLogger();
  const errorReporter = createSentryErrorReporter(configuration.SENTRY_DSN);
  const pushSender = createNotificationGateway(configuration.push);
  const database = await openDatabase(paths.databasePath);
  const application = await createApplication({
    settings: {
      tokenSecret: configuration.TOKEN_SECRET,
      uploadDirectory: paths.uploadDirectory,
      storageQuotaBytes: configuration.STORAGE_QUOTA_GB * BYTES_PER_GIGABYTE,
      maxRequestsPerMinute: configuration.MAX_REQUESTS_PER_MINUTE,
    },
    database,
    clock: systemClock,
    logger,
    errorReporter,
    mailer: new SmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    pushSender,
    mediaStore: new DiskMediaStore(paths.mediaDirectory),
    weatherSource: WEATHER_API_URL
      ? new OpenMeteoWeatherSource(WEATHER_API_URL)
      : new NormalsWeatherSource(systemClock),
    getBaseUrl: () => PUBLIC_URL,
    getClientAddress: createClientAddressResolver(configuration.TRUST_PROXY),
  });

  const address = { host: configuration.HOST, port: configuration.PORT };
  const httpServer = await startHttpServer(application.http.fetch, address);
  const stopJobs = startJobs({ logger, errorReporter }, application.jobs);
  registerFatalErrorHandler(logger, errorReporter);
  logger.info({ host: address.host, port: httpServer.port }, 'Server listening');

  return async () => {
    await Promise.all([httpServer.close(), stopJobs(), application.close()]);
    await pushSender.close();
    await database.destroy();
    await errorReporter.flush();
    logger.info('Server stopped');
  };
}

const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const stopServer = await startServer().catch((error: Error) => {
  // Not the logger, which drops messages. A start-up message holds no user data.
  console.error(`The server cannot start.\n${error.message}`, error.cause ?? '');
  process.exit(1);
});
await shutdownSignal;
await stopServer();
