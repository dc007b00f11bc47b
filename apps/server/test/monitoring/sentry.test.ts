import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { FakeHttpServer } from '../fakes/FakeHttpServer.ts';
import { userData } from './errorFixtures.ts';

/** Runs a server that reports an error during a request that holds user data, then crashes. */
async function runCrashingProcess(failureMode: string, { hasDsn = true } = {}) {
  const receiver = await FakeHttpServer.start();
  const dsn = `${receiver.url.replace('//', '//public@')}/1`;
  const scriptPath = join(__dirname, 'crashingProcess.ts');
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', scriptPath, failureMode, ...(hasDsn ? [dsn] : [])],
    // The SDK falls back to SENTRY_DSN, so an unexpected event would reach the receiver.
    { env: { SENTRY_DSN: dsn } },
  );
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  await receiver.close();

  const envelopes = receiver.requests.map((request) => request.body);
  // An envelope has three lines: its header, the item's header and the event.
  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  return { exitCode, output, envelopes, events };
}

describe.each(['exception', 'rejection'])(
  'a reported error, then an unhandled %s',
  (failureMode) => {
    let result: Awaited<ReturnType<typeof runCrashingProcess>>;

    beforeAll(async () => {
      result = await runCrashingProcess(failureMode);
    });

    it('sends both events before exiting', () => {
      expect(result.events).toHaveLength(2);
    });

    it('attaches the user id to the reported event only', () => {
      expect(result.events.filter((event) => event.user?.id)).toMatchObject([
        { user: { id: 'user-1' } },
      ]);
    });

    it('sends the causes with their stack frames', () => {
      const frame = expect.objectContaining({ function: 'createErrorQuoting' });

      expect(result.events[0].exception.values).toContainEqual(
        expect.objectContaining({
          type: 'TypeError',
          stacktrace: { frames: expect.arrayContaining([frame]) },
        }),
      );
    });

    it.each(Object.entries(userData))('sends no %s', (_name, value) => {
      expect(result.envelopes.join()).not.toContain(value);
    });

    it.each(Object.entries(userData))('prints no %s', (_name, value) => {
      expect(result.output).not.toContain(value);
    });

    it('logs the crash', () => {
      expect(result.output).toContain('Exiting after an unhandled error');
    });

    it('exits with code 1', () => {
      expect(result.exitCode).toBe(1);
    });
  },
);

it('sends nothing without a DSN', async () => {
  const { envelopes, output } = await runCrashingProcess('exception', { hasDsn: false });

  expect(output).toContain('Exiting after an unhandled error');
  expect(envelopes).toEqual([]);
});
