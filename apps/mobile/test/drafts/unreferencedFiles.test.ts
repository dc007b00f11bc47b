import { onlineManager } from '@tanstack/react-query';

import { createUser } from '../../../server/test/support/factories';
import { SAMPLE_VIDEO_BYTES } from '../fakes/sampleFiles';
import { setUpDevice, type TestDevice } from './TestDevice';

async function setUpOfflineDraft() {
  const context = await setUpDevice();
  onlineManager.setOnline(false);
  return { ...context, draftId: context.device.createDraft() };
}

async function listPathsAfterRestart(device: TestDevice, user?) {
  device.restart(user);
  await jest.advanceTimersByTimeAsync(0);
  return device.services.files.listPaths();
}

describe('the deletion of unreferenced files at start-up', () => {
  it('deletes a file whose import was interrupted', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    await device.startImport(draftId);

    expect(await listPathsAfterRestart(device)).toEqual([]);
  });

  it('keeps a draft’s video and its poster', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    await device.addMedia(draftId, { kind: 'video', bytes: SAMPLE_VIDEO_BYTES });

    expect(await listPathsAfterRestart(device)).toHaveLength(2);
  });

  it('keeps the files of another account', async () => {
    const { server, device, draftId } = await setUpOfflineDraft();
    await device.addMedia(draftId);

    expect(await listPathsAfterRestart(device, await createUser(server, 'sam'))).toHaveLength(1);
  });

  it.each([
    ['is damaged', '{"formatVersion":1,"attach'],
    ['has a newer format', '{"formatVersion":2}'],
  ])('keeps the file of a record that %s', async (_, record) => {
    const { mia, device, draftId } = await setUpOfflineDraft();
    await device.addMedia(draftId);
    device.services.storage.setString(`drafts/${mia.id}/${draftId}`, record);

    expect(await listPathsAfterRestart(device)).toHaveLength(1);
  });

  it('keeps a file that is being imported', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    await device.startImport(draftId);

    await device.drafts.store.deleteUnreferencedFiles();

    expect(device.services.files.listPaths()).toHaveLength(1);
  });
});
