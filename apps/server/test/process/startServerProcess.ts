import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { getDataPaths } from '../../src/dataPaths.ts';
import { SmtpCatcher } from '../fakes/SmtpCatcher.ts';
import { createTemporaryDirectory } from '../support/directories.ts';
import { TestClient } from '../support/TestClient.ts';
import type { Faults } from './faultInjector.ts';

const PUBLIC_URL = 'http://capsule.test';
const NODE_ARGUMENTS = [
  ...['--import', 'tsx'],
  ...['--import', join(__dirname, 'faultInjector.ts')],
  join(__dirname, '../../src/main.ts'),
];

const cleanupFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) await cleanUp();
});

export function spawnServer(environment: Record<string, string>) {
  return spawn(process.execPath, NODE_ARGUMENTS, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
}

/** Runs the production entry point as a child process. The factories accept the result. */
export async function startServerProcess({ dataDirectory = createTemporaryDirectory() } = {}) {
  const smtp = new SmtpCatcher();
  const smtpUrl = await smtp.start();
  let faults: Faults = { clockOffsetMs: 0 };
  let child, port;

  async function launchProcess() {
    child = spawnServer({
      PORT: '0',
      PUBLIC_URL,
      DATA_DIRECTORY: dataDirectory,
      TOKEN_SECRET: 'test-secret-of-at-least-32-characters',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Capsule <hello@example.com>',
      MAX_REQUESTS_PER_MINUTE: '100000',
      CLOCK_OFFSET_MS: String(faults.clockOffsetMs),
    });
    server.exit = once(child, 'exit');
    child.on('message', (message) => message.type === 'push' && server.pushes.push(message));
    child.stderr.on('data', (text) => server.outputLines.push(String(text)));
    const lines = createInterface(child.stdout).on('line', (line) => server.outputLines.push(line));
    const firstLine = await Promise.race([once(lines, 'line'), server.exit.then(() => null)]);
    if (!firstLine) {
      throw new Error(`The server exited at start-up: ${server.outputLines.join('')}`);
    }
    port = JSON.parse(firstLine[0]).port;
  }

  const server = {
    baseUrl: PUBLIC_URL,
    dataDirectory,
    paths: getDataPaths(dataDirectory),
    smtp,
    smtpPort: Number(new URL(smtpUrl).port),
    pushes: [],
    outputLines: [],
    /** Resolves to the exit code and the signal. */
    exit: null,
    clock: { getTimeMs: () => Date.now() + faults.clockOffsetMs },
    mailer: {
      getLatestCode: (email) => smtp.emails.findLast(({ to, code }) => to === email && code).code,
    },
    fetch: (url, init) => fetch(url.replace(PUBLIC_URL, `http://127.0.0.1:${port}`), init),
    createClient: (token = null) => new TestClient(server, token),
    sendSignal: (signal) => child.kill(signal),

    async setFaults(changes: Partial<Faults>) {
      faults = { ...faults, ...changes };
      child.send(faults);
      while ((await once(child, 'message'))[0].type !== 'faultsApplied');
    },

    advanceClock: (durationMs) =>
      server.setFaults({ clockOffsetMs: faults.clockOffsetMs + durationMs }),

    /** Waits for the process to end, and starts a new one on the same data, with no fault. */
    async relaunch() {
      await server.exit;
      faults = { clockOffsetMs: faults.clockOffsetMs };
      await launchProcess();
    },
  };

  cleanupFunctions.push(async () => {
    child.kill('SIGKILL');
    await Promise.all([server.exit, smtp.stop()]);
  });
  await launchProcess();
  return server;
}
