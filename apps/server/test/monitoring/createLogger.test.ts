import { createLogger } from '../../src/monitoring/createLogger.ts';
import { createErrorQuoting, createSmtpError, userData } from './errorFixtures.ts';

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger({ write: (line) => lines.push(line) }) };
}

it('logs the user id, the message and the sanitized error', () => {
  const { logger, lines } = createRecordingLogger();

  logger.error({ err: createSmtpError(), userId: 'user-1' }, 'Request failed');

  expect(JSON.parse(lines[0])).toMatchObject({
    userId: 'user-1',
    msg: 'Request failed',
    err: {
      type: 'Error',
      message: 'code=EENVELOPE responseCode=550',
      stack: expect.stringContaining('errorFixtures.ts'),
    },
  });
});

it('logs a message without fields unchanged', () => {
  const { logger, lines } = createRecordingLogger();

  logger.info('Server stopped');

  expect(JSON.parse(lines[0]).msg).toBe('Server stopped');
});

it.each(Object.entries(userData))('omits a %s that an error quotes', (_name, value) => {
  const { logger, lines } = createRecordingLogger();

  logger.error({ err: createErrorQuoting(value) }, 'Request failed');

  expect(lines[0]).not.toContain(value);
});

it.each([
  ['as the only argument', (error: Error) => error],
  ['in the err field without a message', (error: Error) => ({ err: error })],
  ['in the error field', (error: Error) => ({ error })],
])('sanitizes an error passed %s', (_description, createFields) => {
  const { logger, lines } = createRecordingLogger();

  logger.child({ job: 'unlock' }).error(createFields(createErrorQuoting(userData.note)));

  expect(lines[0]).not.toContain(userData.note);
});

it.each(['note', 'title', 'email', 'token'] as const)('redacts a field named %s', (key) => {
  const { logger, lines } = createRecordingLogger();

  logger.info({ [key]: userData[key], row: { [key]: userData[key] } }, 'Row saved');

  expect(lines[0]).not.toContain(userData[key]);
});
