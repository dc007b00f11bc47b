import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApplication } from '../../src/app.ts';
import { openDatabase } from '../../src/database/openDatabase.ts';
import { getDataPaths } from '../../src/dataPaths.ts';
import type { ExternalDependencies, Settings } from '../../src/dependencies.ts';
import { DiskMediaStore } from '../../src/media/DiskMediaStore.ts';
import { createLogger } from '../../src/monitoring/createLogger.ts';
import { FakeClock } from '../fakes/FakeClock.ts';
import { FakeErrorReporter } from '../fakes/FakeErrorReporter.ts';
import { FakeMailer } from '../fakes/FakeMailer.ts';
import { FakePushSender } from '../fakes/FakePushSender.ts';
import { FakeWeatherSource } from '../fakes/FakeWeatherSource.ts';
import { TestClient } from './TestClient.ts';

export const CLIENT_ADDRESS_HEADER = 'X-Test-Client-Address';

const BASE_URL = 'http://capsule.test';

export interface TestServerOptions extends Partial<Omit<ExternalDependencies, 'settings'>> {
  settings?: Partial<Settings>;
  lockTimeoutMs?: number;
  /** Defaults to a new temporary directory. It is deleted after the test. */
  dataDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

const cleanupFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) await cleanUp();
});

/** The real application on real SQLite, without a socket or timers. It ends with the test. */
export async function createTestServer(options: TestServerOptions = {}) {
  const dataDirectory = options.dataDirectory ?? mkdtempSync(join(tmpdir(), 'capsule-test-'));
  const paths = getDataPaths(dataDirectory);
  const logLines: string[] = [];
  const dependencies = {
    clock: new FakeClock(),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    errorReporter: new FakeErrorReporter(),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    mediaStore: new DiskMediaStore(paths.mediaDirectory),
    weatherSource: new FakeWeatherSource(),
    getBaseUrl: () => BASE_URL,
    getClientAddress: (context) => context.req.header(CLIENT_ADDRESS_HEADER) ?? 'test',
    ...options,
    settings: {
      tokenSecret: 'test-secret-of-at-least-32-characters',
      uploadDirectory: paths.uploadDirectory,
      storageQuotaBytes: 1024 ** 3,
      maxRequestsPerMinute: 100_000,
      ...options.settings,
    },
  };

  async function startApplication() {
    const database = await openDatabase(paths.databasePath, options.lockTimeoutMs);
    return { database, application: await createApplication({ ...dependencies, database }) };
  }

  async function stopApplication() {
    await server.application.close();
    await server.database.destroy();
  }

  const server = {
    ...dependencies,
    ...(await startApplication()),
    baseUrl: BASE_URL,
    dataDirectory,
    paths,
    logLines,

    fetch: async (url: string, init?: RequestInit) => server.application.http.request(url, init),

    createClient: (token: string | null = null) => new TestClient(server, token),

    /** Runs every job once, in order. */
    async runJobs() {
      for (const job of server.application.jobs) await job.run(new AbortController().signal);
    },

    async advanceClock(durationMs: number) {
      server.clock.advance(durationMs);
      await server.runJobs();
    },

    /** Drops all in-memory state. The files, the fakes and existing clients stay valid. */
    async restart() {
      await stopApplication();
      Object.assign(server, await startApplication());
    },
  };

  cleanupFunctions.push(async () => {
    await stopApplication();
    rmSync(dataDirectory, { recursive: true, force: true });
  });
  return server;
}
