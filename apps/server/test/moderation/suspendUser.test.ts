import { suspendUser } from '../../src/moderation/suspendUser.ts';
import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { createSealedCapsule, signIn } from '../support/factories.ts';

describe('suspendUser', () => {
  it('revokes the sessions of that user only', async () => {
    const { server, mia, leo } = await createSharedCapsule('sealed');

    await suspendUser(server, 'mia');

    expect((await mia.get('/me')).status).toBe(401);
    expect((await leo.get('/me')).status).toBe(200);
  });

  it('stops the user from sealing a shared capsule in a new session', async () => {
    const { server, mia, leo } = await createSharedCapsule('sealed');
    await suspendUser(server, 'mia');
    const newSession = await signIn(server, mia.email);

    await expect(createSealedCapsule(server, newSession, { recipients: [leo] })).rejects.toThrow(
      'account_suspended',
    );
  });

  it('accepts a handle with an @ and uppercase letters', async () => {
    const { server, mia } = await createSharedCapsule('sealed');

    expect((await suspendUser(server, '@Mia')).id).toBe(mia.id);
  });

  it('names an unknown handle in its error', async () => {
    const { server } = await createSharedCapsule('sealed');

    await expect(suspendUser(server, 'nobody')).rejects.toThrow('No user has the handle nobody');
  });
});
