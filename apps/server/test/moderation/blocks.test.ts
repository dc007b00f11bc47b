import { randomUUID } from 'node:crypto';

import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { listTitles } from '../support/factories.ts';

describe('blocks', () => {
  it('lists blocked users by name, without their email', async () => {
    const { mia, leo, ana } = await createSharedCapsule('sealed');
    await leo.put(`/blocks/${mia.id}`);
    await leo.put(`/blocks/${ana.id}`);

    expect((await leo.get('/blocks')).body.users).toEqual([
      { id: ana.id, handle: 'ana', displayName: 'Ana' },
      { id: mia.id, handle: 'mia', displayName: 'Mia' },
    ]);
  });

  it.each(['PUT', 'DELETE'])('accepts a repeated %s', async (method) => {
    const { mia, leo } = await createSharedCapsule('sealed');
    await leo.request(method, `/blocks/${mia.id}`);

    expect((await leo.request(method, `/blocks/${mia.id}`)).status).toBe(204);
  });

  it('hides the capsules of a blocked creator', async () => {
    const { mia, leo } = await createSharedCapsule('sealed');

    await leo.put(`/blocks/${mia.id}`);

    expect(await listTitles(leo, 'tab=waiting')).toEqual([]);
  });

  it('restores the capsules after an unblock', async () => {
    const { mia, leo, capsule } = await createSharedCapsule('sealed');
    await leo.put(`/blocks/${mia.id}`);

    await leo.delete(`/blocks/${mia.id}`);

    expect(await listTitles(leo, 'tab=waiting')).toEqual([capsule.title]);
  });

  it('changes nothing that the blocked user can read', async () => {
    const { mia, leo, capsule, capsulePath } = await createSharedCapsule('sealed');

    await leo.put(`/blocks/${mia.id}`);

    expect((await mia.get(capsulePath)).body.capsule).toEqual(capsule);
    expect((await mia.get('/blocks')).body.users).toEqual([]);
  });

  it('does not let the blocked user remove the block', async () => {
    const { mia, leo } = await createSharedCapsule('sealed');
    await leo.put(`/blocks/${mia.id}`);

    await mia.delete(`/blocks/${leo.id}`);

    expect((await leo.get('/blocks')).body.users).toHaveLength(1);
  });

  it('rejects the caller’s own id', async () => {
    const { leo } = await createSharedCapsule('sealed');

    expect((await leo.put(`/blocks/${leo.id}`)).errorCode).toBe('self_not_allowed');
  });

  it('returns 404 for an unknown user', async () => {
    const { leo } = await createSharedCapsule('sealed');

    expect((await leo.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});
