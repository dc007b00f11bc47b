import { sanitizeError } from '../../src/monitoring/sanitizeError.ts';
import { createSmtpError, userData } from './errorFixtures.ts';

it('keeps the name', () => {
  expect(sanitizeError(new RangeError(userData.note)).name).toBe('RangeError');
});

it('replaces the message with the diagnostic codes', () => {
  expect(sanitizeError(createSmtpError()).message).toBe('code=EENVELOPE responseCode=550');
});

it('keeps the original stack frames', () => {
  expect(sanitizeError(createSmtpError()).stack?.split('\n')[1]).toContain('errorFixtures.ts');
});

it('keeps the codes of a cause', () => {
  const cause = Object.assign(new Error(), { code: 'ECONNREFUSED', syscall: 'connect' });

  const sanitizedError = sanitizeError(new TypeError('fetch failed', { cause }));

  expect(sanitizedError.cause?.message).toBe('code=ECONNREFUSED syscall=connect');
});

it('drops a numeric sign-in code', () => {
  expect(sanitizeError({ code: 482913 }).message).toBe('[message redacted]');
});

it('truncates a circular chain of causes', () => {
  const error = new Error();
  error.cause = error;

  expect(() => JSON.stringify(sanitizeError(error))).not.toThrow();
});

it.each([userData.note, null, undefined, { note: userData.note }])(
  'redacts the thrown value %j',
  (value) => {
    expect(sanitizeError(value).stack).toBe('UnknownError: [message redacted]');
  },
);
