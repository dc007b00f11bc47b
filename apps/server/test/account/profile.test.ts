import { createTestServer } from '../support/createTestServer.ts';
import { createUser, signIn } from '../support/factories.ts';

let server, newUser;

beforeEach(async () => {
  server = await createTestServer();
  newUser = await signIn(server, 'new@example.com');
});

describe('handle', () => {
  it.each(['mia_2', ' @Mia_2 ', '＠ｍｉａ＿２'])('stores %j as mia_2', async (handle) => {
    expect((await newUser.patch('/me', { handle })).body.user.handle).toBe('mia_2');
  });

  it.each(['ab', 'a'.repeat(21), 'mia 2', 'mía'])('refuses %j', async (handle) => {
    expect((await newUser.patch('/me', { handle })).errorCode).toBe('invalid_input');
  });

  it('is assigned to only one of two concurrent requests', async () => {
    const otherUser = await signIn(server, 'other@example.com');
    const responses = await Promise.all(
      [newUser, otherUser].map((client) => client.patch('/me', { handle: 'mia' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('can be sent again after a lost response', async () => {
    await newUser.patch('/me', { handle: 'mia' });
    expect((await newUser.patch('/me', { handle: 'mia' })).status).toBe(200);
  });

  it('cannot be changed', async () => {
    await newUser.patch('/me', { handle: 'mia' });
    expect((await newUser.patch('/me', { handle: 'ren' })).errorCode).toBe('handle_already_set');
  });
});

describe('display name', () => {
  it('is stored on one line', async () => {
    const { body } = await newUser.patch('/me', { displayName: '  Zoë \r\n O’Neil 🌿 ' });
    expect(body.user.displayName).toBe('Zoë O’Neil 🌿');
  });

  it('cannot be blank', async () => {
    expect((await newUser.patch('/me', { displayName: '  ' })).errorCode).toBe('invalid_input');
  });
});

describe('handle lookup', () => {
  it('returns the public fields only', async () => {
    const { id } = await createUser(server, 'sam');
    const { body } = await newUser.get('/users?handle=%40SAM');
    expect(body.user).toEqual({ id, handle: 'sam', displayName: 'Sam' });
  });

  it('does not match a prefix', async () => {
    await createUser(server, 'samuel');
    const { body } = await newUser.get('/users?handle=sam');
    expect(body).toEqual({ user: null, isHandleAvailable: true });
  });
});
