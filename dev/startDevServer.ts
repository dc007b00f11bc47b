import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApplication } from '../apps/server/src/app.ts';
import {
  BYTES_PER_GIGABYTE,
  DEFAULT_MAX_REQUESTS_PER_MINUTE,
  DEFAULT_STORAGE_QUOTA_GB,
} from '../apps/server/src/configuration.ts';
import { openDatabase } from '../apps/server/src/database/openDatabase.ts';
import { getDataPaths } from '../apps/server/src/dataPaths.ts';
import { SmtpMailer } from '../apps/server/src/email/SmtpMailer.ts';
import { createClientAddressResolver } from '../apps/server/src/http/createClientAddressResolver.ts';
import { startHttpServer } from '../apps/server/src/http/startHttpServer.ts';
import { startJobs } from '../apps/server/src/jobs/startJobs.ts';
import { DiskMediaStore } from '../apps/server/src/media/DiskMediaStore.ts';
import { createLogger } from '../apps/server/src/monitoring/createLogger.ts';
import type { ErrorReporter } from '../apps/server/src/monitoring/ErrorReporter.ts';
import { NormalsWeatherSource } from '../apps/server/src/weather/NormalsWeatherSource.ts';
import { SmtpCatcher } from '../apps/server/test/fakes/SmtpCatcher.ts';
import { allowPreviewOrigin } from './allowPreviewOrigin.ts';
import { createDashboard } from './dashboard/createDashboard.ts';
import { AdjustableClock } from './fakes/AdjustableClock.ts';
import { FakePushSender } from './fakes/FakePushSender.ts';
import { FakeWeatherSource } from './fakes/FakeWeatherSource.ts';
import { LOOPBACK_HOST } from './loopback.ts';

const UNLOCK_JOB_NAME = 'unlockDueCapsules';

export interface StandIns {
  clock: AdjustableClock;
  smtpCatcher: SmtpCatcher;
  pushSender: FakePushSender;
  weatherSource: FakeWeatherSource;
}

export interface DevServer extends StandIns {
  apiUrl: string;
  dashboardUrl: string;
  /** Runs the unlock job now instead of at its next interval. */
  unlockDueCapsules: () => Promise<void>;
  stop: () => Promise<void>;
}

interface DevServerOptions {
  dataDirectory: string;
  apiAddress: { host: string; port: number };
  dashboardPort: number;
}

/** The logger drops error messages, which a developer needs to see. */
const errorReporter: ErrorReporter = {
  reportError: (error) => console.error(error),
  flush: () => Promise.resolve(),
};

/** Starts the real application with fakes of the external services, and its dashboard. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { dataDirectory, apiAddress, dashboardPort } = options;
  await mkdir(dataDirectory, { recursive: true });
  const paths = getDataPaths(dataDirectory);
  const standIns = createStandIns(dataDirectory);
  const logger = createLogger().child({}, { level: 'warn' });
  const database = await openDatabase(paths.databasePath);

  const application = await createApplication({
    settings: {
      tokenSecret: await loadTokenSecret(join(dataDirectory, 'token-secret')),
      uploadDirectory: paths.uploadDirectory,
      storageQuotaBytes: DEFAULT_STORAGE_QUOTA_GB * BYTES_PER_GIGABYTE,
      maxRequestsPerMinute: DEFAULT_MAX_REQUESTS_PER_MINUTE,
    },
    database,
    logger,
    errorReporter,
    clock: standIns.clock,
    mailer: new SmtpMailer(await standIns.smtpCatcher.start(), 'Capsule <capsule@example.com>'),
    pushSender: standIns.pushSender,
    mediaStore: new DiskMediaStore(paths.mediaDirectory),
    weatherSource: standIns.weatherSource,
    // A phone and the preview reach this server under different host names.
    getBaseUrl: (context) => new URL(context.req.url).origin,
    getClientAddress: createClientAddressResolver([]),
  });
  const unlockJob = application.jobs.find((job) => job.name === UNLOCK_JOB_NAME);
  if (!unlockJob) throw new Error(`The application has no job named ${UNLOCK_JOB_NAME}`);

  const api = await startHttpServer(allowPreviewOrigin(application.http.fetch), apiAddress);
  const dashboard = await startHttpServer(allowPreviewOrigin(createDashboard(standIns).fetch), {
    host: LOOPBACK_HOST,
    port: dashboardPort,
  });
  const stopJobs = startJobs({ logger, errorReporter }, application.jobs);

  return {
    ...standIns,
    apiUrl: `http://${LOOPBACK_HOST}:${api.port}`,
    dashboardUrl: `http://${LOOPBACK_HOST}:${dashboard.port}`,
    unlockDueCapsules: () => unlockJob.run(new AbortController().signal),
    async stop() {
      await Promise.all([api.close(), dashboard.close(), stopJobs(), application.close()]);
      await standIns.smtpCatcher.stop();
      await database.destroy();
    },
  };
}

/** Starts an empty server on free loopback ports. `stop` also deletes its data. */
export async function startIsolatedDevServer(): Promise<DevServer> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'capsule-'));
  const apiAddress = { host: LOOPBACK_HOST, port: 0 };
  const server = await startDevServer({ dataDirectory, apiAddress, dashboardPort: 0 });
  return {
    ...server,
    async stop() {
      await server.stop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

function createStandIns(dataDirectory: string): StandIns {
  const clock = new AdjustableClock(join(dataDirectory, 'clock-offset'));
  return {
    clock,
    smtpCatcher: new SmtpCatcher(),
    pushSender: new FakePushSender(),
    weatherSource: new FakeWeatherSource(new NormalsWeatherSource(clock)),
  };
}

async function loadTokenSecret(path: string): Promise<string> {
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(path, 'utf8');
}
