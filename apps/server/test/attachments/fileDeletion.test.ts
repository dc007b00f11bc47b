import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR_MS } from '../../src/Clock.ts';
import { FakeMediaStore } from '../fakes/FakeMediaStore.ts';
import { downloadBytes, getAttachment, sendChunk } from '../support/attachmentFactories.ts';
import { listFilePaths } from '../support/directories.ts';
import { createCancelledCapsule, deleteAccount } from '../support/factories.ts';
import { createDraftFixture } from './createDraftFixture.ts';

async function createStoredAttachment(options = { kind: 'photo' }, serverOptions = {}) {
  const fixture = await createDraftFixture(serverOptions);
  const { id } = await fixture.addToDraft(options);
  return { ...fixture, id, path: `/capsules/${fixture.draft.id}/attachments/${id}` };
}

function insertRetentionLease(server, durationMs: number) {
  const lease = { id: 'backup', expiresAt: server.clock.getTimeMs() + durationMs };
  return server.database.insertInto('fileRetentionLeases').values(lease).execute();
}

describe('file deletion', () => {
  it.each([
    ['a removed attachment', ({ mia, path }) => mia.delete(path)],
    ['a deleted draft', ({ mia, draft }) => mia.delete(`/capsules/${draft.id}`)],
    ['a deleted account', ({ server, mia }) => deleteAccount(server, mia, 'erase')],
    [
      'a cancelled capsule',
      ({ server, mia, draft, id }) =>
        createCancelledCapsule(server, mia, { id: draft.id, attachmentIds: [id] }),
    ],
  ])('deletes the files of %s, across a restart', async (_description, removeAttachment) => {
    const fixture = await createStoredAttachment();
    const { server } = fixture;
    await removeAttachment(fixture);

    await server.restart();
    await server.runJobs();

    expect(readdirSync(join(server.paths.mediaDirectory, 'capsules'))).toEqual([]);
  });

  it('deletes the partial upload of a removed attachment', async () => {
    const { server, mia, putToDraft } = await createDraftFixture();
    const { uploadUrl, bytes, path } = await putToDraft();
    await sendChunk(mia, uploadUrl, bytes.subarray(0, 10));

    await mia.delete(path);
    await server.runJobs();

    expect(listFilePaths(server.paths.uploadDirectory)).toEqual([]);
  });

  it('keeps the file of a re-added attachment with the same id', async () => {
    const { server, mia, id, path, addToDraft } = await createStoredAttachment({ kind: 'file' });
    const bytes = Buffer.from('Second version');
    await mia.delete(path);

    const { url } = await addToDraft({ id, kind: 'file', bytes });
    await server.runJobs();

    expect(await downloadBytes(server, url)).toEqual(bytes);
  });

  it('retries a deletion that failed', async () => {
    const mediaStore = new FakeMediaStore();
    const { server, mia, path } = await createStoredAttachment({ kind: 'photo' }, { mediaStore });
    jest.spyOn(mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await mia.delete(path);

    await server.runJobs();
    const fileCountAfterFault = mediaStore.files.size;
    await server.runJobs();

    expect([fileCountAfterFault, mediaStore.files.size]).toEqual([1, 0]);
  });
});

describe('retention lease', () => {
  it('postpones deletions', async () => {
    const { server, mia, path } = await createStoredAttachment();
    await insertRetentionLease(server, HOUR_MS);

    await mia.delete(path);
    await server.runJobs();

    expect(listFilePaths(server.paths.mediaDirectory)).toHaveLength(2);
  });

  it('stops postponing deletions when it expires', async () => {
    const { server, mia, path } = await createStoredAttachment();
    await insertRetentionLease(server, HOUR_MS);
    await mia.delete(path);
    await server.runJobs();

    await server.advanceClock(HOUR_MS);

    expect(listFilePaths(server.paths.mediaDirectory)).toEqual([]);
  });

  it('does not delay a new upload', async () => {
    const { server, addToDraft } = await createDraftFixture();
    await insertRetentionLease(server, HOUR_MS);

    expect((await addToDraft()).uploadState).toBe('uploaded');
  });

  describe('with a re-added attachment', () => {
    async function replaceFileDuringLease() {
      const fixture = await createStoredAttachment({ kind: 'file', bytes: Buffer.from('First') });
      const { server, mia, id, path, addToDraft } = fixture;
      await insertRetentionLease(server, HOUR_MS);
      await mia.delete(path);
      await addToDraft({ id, kind: 'file', bytes: Buffer.from('Second') });
      return fixture;
    }

    it('keeps the old file from being overwritten', async () => {
      const { server, draft, id } = await replaceFileDuringLease();

      const filePath = join(server.paths.mediaDirectory, 'capsules', draft.id, id);
      expect(readFileSync(filePath, 'utf8')).toBe('First');
    });

    it('stores the new file when it expires', async () => {
      const { server, mia, path } = await replaceFileDuringLease();

      await server.advanceClock(HOUR_MS);

      const { url } = await getAttachment(mia, path);
      expect(String(await downloadBytes(server, url))).toBe('Second');
    });
  });
});
