import { createTestServer } from '../support/createTestServer.ts';
import { createUser, signIn } from '../support/factories.ts';

const NEW_EMAIL = 'mia@new.example.com';

let server, mia;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
});

async function obtainCode(user, email) {
  await user.requestOrThrow('POST', '/me/email/request-code', { email });
  return server.mailer.getLatestCode(email);
}

async function changeEmail(email) {
  return mia.put('/me/email', { email, code: await obtainCode(mia, email) });
}

it('lets the new email sign in to the same account', async () => {
  await changeEmail(NEW_EMAIL);
  expect((await signIn(server, NEW_EMAIL)).id).toBe(mia.id);
});

it('stops the old email from signing in to the account', async () => {
  await changeEmail(NEW_EMAIL);
  expect((await signIn(server, 'mia@example.com')).id).not.toBe(mia.id);
});

it('notifies the old email', async () => {
  await changeEmail(NEW_EMAIL);
  expect(server.mailer.listEmails('mia@example.com').at(-1).text).toContain(NEW_EMAIL);
});

it('succeeds when the old email cannot be notified', async () => {
  const code = await obtainCode(mia, NEW_EMAIL);
  server.mailer.error = new Error('Connection refused');
  expect((await mia.put('/me/email', { email: NEW_EMAIL, code })).body.user.email).toBe(NEW_EMAIL);
});

it('revokes the other sessions', async () => {
  const tablet = await signIn(server, mia.email);
  await changeEmail(NEW_EMAIL);
  expect((await tablet.get('/me')).status).toBe(401);
});

it('can be repeated after a lost response', async () => {
  const body = { email: NEW_EMAIL, code: await obtainCode(mia, NEW_EMAIL) };
  await mia.put('/me/email', body);
  expect((await mia.put('/me/email', body)).status).toBe(200);
});

it('reports a taken email only after the code is verified', async () => {
  const sam = await createUser(server, 'sam');
  expect((await changeEmail(sam.email)).errorCode).toBe('email_taken');
});

it('refuses a code that was issued to another user', async () => {
  const code = await obtainCode(await createUser(server, 'sam'), NEW_EMAIL);
  expect((await mia.put('/me/email', { email: NEW_EMAIL, code })).errorCode).toBe('code_incorrect');
});

it('issues a code that cannot sign in', async () => {
  const body = { email: NEW_EMAIL, code: await obtainCode(mia, NEW_EMAIL) };
  expect((await server.createClient().post('/auth/verify-code', body)).status).toBe(400);
});
