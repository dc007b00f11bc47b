import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/Clock.ts';
import { EmailRejectedError } from '../../src/email/Mailer.ts';
import { CLIENT_ADDRESS_HEADER, createTestServer } from '../support/createTestServer.ts';
import { createUser, signIn } from '../support/factories.ts';

const EMAIL = 'mia@example.com';

let server, anonymousClient;

beforeEach(async () => {
  server = await createTestServer();
  anonymousClient = server.createClient();
});

function requestCode(email = EMAIL, clientAddress = 'phone') {
  const headers = { [CLIENT_ADDRESS_HEADER]: clientAddress };
  return anonymousClient.request('POST', '/auth/request-code', { email }, headers);
}

async function obtainCode() {
  await requestCode();
  return server.mailer.getLatestCode(EMAIL);
}

function verifyCode(code, email = EMAIL) {
  return anonymousClient.post('/auth/verify-code', { email, code });
}

async function submitWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  let response;
  for (let attempt = 0; attempt < attemptCount; attempt++) response = await verifyCode(wrongCode);
  return response;
}

describe('a correct code', () => {
  it('creates an account that has no handle yet', async () => {
    const { body } = await verifyCode(await obtainCode());
    expect(body.user).toMatchObject({ email: EMAIL, handle: null, displayName: null });
  });

  it('signs in to the existing account', async () => {
    const mia = await createUser(server, 'mia');
    expect((await signIn(server, EMAIL)).id).toBe(mia.id);
  });

  it('is accepted with spaces', async () => {
    const code = await obtainCode();
    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it('is accepted with the email in another case', async () => {
    expect((await verifyCode(await obtainCode(), ' Mia@Example.COM ')).status).toBe(200);
  });

  it('works once', async () => {
    const code = await obtainCode();
    await verifyCode(code);
    expect((await verifyCode(code)).errorCode).toBe('code_expired');
  });

  it('works once under concurrent requests', async () => {
    const code = await obtainCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after 10 minutes', async () => {
    const code = await obtainCode();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyCode(code)).errorCode).toBe('code_expired');
  });

  it('is replaced by a newer code', async () => {
    const olderCode = await obtainCode();
    while ((await obtainCode()) === olderCode);
    expect((await verifyCode(olderCode)).errorCode).toBe('code_incorrect');
  });

  it('is not stored in plain text', async () => {
    const code = await obtainCode();
    const row = await server.database
      .selectFrom('verificationCodes')
      .selectAll()
      .executeTakeFirst();
    expect(Object.values(row)).not.toContain(code);
  });
});

describe('wrong codes', () => {
  it('leave the code valid after 4 attempts', async () => {
    const code = await obtainCode();
    await submitWrongCodes(code, 4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('invalidate the code after 5 attempts', async () => {
    const code = await obtainCode();
    await submitWrongCodes(code, 5);
    expect((await verifyCode(code)).errorCode).toBe('too_many_attempts');
  });

  it('block the email for a day after 20 attempts', async () => {
    for (let index = 0; index < 4; index++) await submitWrongCodes(await obtainCode(), 5);
    server.clock.advance(2 * HOUR_MS);
    const { headers } = await requestCode();
    expect(headers.get('Retry-After')).toBe(String((DAY_MS - 2 * HOUR_MS) / 1000));
  });
});

describe('requesting a code', () => {
  it('responds identically for a known and an unknown email', async () => {
    await createUser(server, 'mia');
    const responses = [await requestCode(EMAIL), await requestCode('nobody@example.com')];
    expect(responses.map(({ status, text }) => [status, text])).toEqual(Array(2).fill([204, '']));
  });

  it.each([
    '',
    'mia',
    'mia@',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses the email %j', async (email) => {
    expect((await requestCode(email)).errorCode).toBe('invalid_input');
  });

  it.each([
    ['josé@müller.example', 'josé@müller.example'],
    ['tom&ada@example.xn--p1ai', 'tom&ada@example.xn--p1ai'],
    ['\u200Emia@example.com\u200B', EMAIL],
  ])('accepts the email %j', async (email, expectedRecipient) => {
    await requestCode(email);
    expect(server.mailer.listEmails(expectedRecipient)).toHaveLength(1);
  });

  it('refuses a sixth code in an hour, also after a restart', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    await server.restart();
    expect((await requestCode()).errorCode).toBe('rate_limited');
  });

  it('allows another code once the hour has passed', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    server.clock.advance(HOUR_MS);
    expect((await requestCode()).status).toBe(204);
  });

  it.each([
    ['phone', 429],
    ['other phone', 204],
  ])(
    'after 60 codes for one client address, responds to %s with %i',
    async (address, expectedStatus) => {
      for (let index = 0; index < 60; index++) {
        await requestCode(`user${index}@example.com`, 'phone');
      }
      expect((await requestCode(EMAIL, address)).status).toBe(expectedStatus);
    },
  );

  it('reports an address that the SMTP server rejects', async () => {
    server.mailer.error = new EmailRejectedError('No such mailbox');
    expect((await requestCode()).errorCode).toBe('email_rejected');
  });

  it('does not count attempts during an SMTP outage', async () => {
    server.mailer.error = new Error('Connection refused');
    for (let index = 0; index < 5; index++) await requestCode();
    server.mailer.error = null;
    expect((await requestCode()).status).toBe(204);
  });

  it.each(['verificationCodes', 'rateLimitEvents'])('leaves no %s after a day', async (table) => {
    await submitWrongCodes(await obtainCode(), 1);
    await server.advanceClock(DAY_MS);
    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  });
});
