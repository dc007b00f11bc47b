import { createDraft } from '../../../server/test/support/factories';
import { dropRequest, SAVE_REQUEST, SEAL_REQUEST } from './FaultInjector';
import {
  getServerCapsule,
  getServerContent,
  LOCATION,
  setUpDevice,
  TestDevice,
} from './TestDevice';
import { waitUntil } from './waitUntil';

/** Both devices hold the same draft, without unsent edits. */
async function setUpTwoDevices() {
  const { server, mia, device } = await setUpDevice();
  const draftId = await device.createSyncedDraft();
  const otherDevice = new TestDevice(server, mia);
  await otherDevice.sync();
  jest.advanceTimersByTime(1);
  return { mia, device, otherDevice, draftId };
}

describe('importing drafts', () => {
  it('imports every page of drafts that exist only on the server', async () => {
    const { server, mia } = await setUpDevice();
    for (let index = 0; index < 31; index += 1) await createDraft(server, mia);

    const device = new TestDevice(server, mia);
    await device.sync();

    expect(device.listNotes()).toEqual(Array(31).fill('We missed the last bus.'));
  });

  it('imports an uploaded photo with links instead of a file', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    await otherDevice.addMedia(draftId);
    await otherDevice.waitForUploads();

    await device.sync();

    expect(device.findDraft(draftId).attachments).toMatchObject([
      { uploadState: 'uploaded', path: null, links: { url: expect.any(String) } },
    ]);
  });

  it('marks an attachment that the other device has not finished uploading', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    const hold = otherDevice.faults.holdRequest(/^PATCH/);
    await otherDevice.addMedia(draftId);
    await waitUntil(() => hold.isReached);

    await device.sync();

    expect(device.findDraft(draftId).attachments).toMatchObject([
      { uploadState: 'failed', failureReason: 'file_on_other_device' },
    ]);
  });
});

describe('a draft changed on another device', () => {
  it('takes the change when it has no unsent edits', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    otherDevice.edit(draftId, { note: 'From the other device' });
    await otherDevice.sync();

    await device.sync();

    expect(device.listNotes()).toEqual(['From the other device']);
  });

  it('merges edits to different fields', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    otherDevice.edit(draftId, { title: 'Their title' });
    device.edit(draftId, { note: 'My note' });
    await otherDevice.sync();

    await device.sync();

    expect(device.listDrafts()).toMatchObject([
      { content: { title: 'Their title', note: 'My note' } },
    ]);
  });

  it('keeps both versions of a note that both devices edited', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    otherDevice.edit(draftId, { note: 'Their note' });
    device.edit(draftId, { note: 'My note' });
    await otherDevice.sync();

    await device.sync();

    expect(device.listNotes().sort()).toEqual(['My note', 'Their note']);
  });

  it('removes an attachment that the other device removed, with its file', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    await device.addMedia(draftId);
    await device.waitForUploads();
    await otherDevice.sync();
    const [photo] = otherDevice.findDraft(draftId).attachments;
    otherDevice.drafts.editor.removeAttachment(draftId, photo.id);
    await otherDevice.sync();

    await device.sync();

    expect(device.findDraft(draftId).attachments).toEqual([]);
    expect(device.services.files.listPaths()).toEqual([]);
  });

  it('ends with one location when both devices added one', async () => {
    const { mia, device, otherDevice, draftId } = await setUpTwoDevices();
    const meta = { lat: null, lng: null, label: 'Home' };
    otherDevice.drafts.editor.setMetaAttachment(draftId, LOCATION);
    device.drafts.editor.setMetaAttachment(draftId, { kind: 'location', meta });
    await otherDevice.sync();

    await device.sync();

    expect((await getServerContent(mia, draftId)).attachments).toMatchObject([{ meta }]);
  });

  it('is not sealed before the user has seen the change', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    otherDevice.edit(draftId, { note: 'From the other device' });
    await otherDevice.sync();

    expect(await device.seal(draftId)).toEqual({ status: 'changed' });
  });
});

describe('a write on another device between this device’s read and write', () => {
  async function setUpInterleavedWrite(pattern: RegExp) {
    const context = await setUpTwoDevices();
    const { device, otherDevice, draftId } = context;
    device.faults.injectOnce(pattern, async (sendRequest) => {
      otherDevice.edit(draftId, { note: 'Their note' });
      await otherDevice.sync();
      return sendRequest();
    });
    return context;
  }

  it('is merged with an edit to another field', async () => {
    const { mia, device, draftId } = await setUpInterleavedWrite(SAVE_REQUEST);
    device.edit(draftId, { title: 'My title' });

    await device.sync();

    expect((await getServerCapsule(mia, draftId)).title).toBe('My title');
    expect((await getServerContent(mia, draftId)).note).toBe('Their note');
  });

  it('is kept as a second draft when both edited the note', async () => {
    const { device, draftId } = await setUpInterleavedWrite(SAVE_REQUEST);
    device.edit(draftId, { note: 'My note' });

    await device.sync();

    expect(device.listNotes().sort()).toEqual(['My note', 'Their note']);
  });

  it('stops a seal for review', async () => {
    const { device, draftId } = await setUpInterleavedWrite(SEAL_REQUEST);

    expect(await device.seal(draftId)).toEqual({ status: 'changed' });
  });
});

describe.each([
  ['sealed', 'original_sealed', (device: TestDevice, id: string) => device.seal(id)],
  [
    'deleted',
    'original_deleted',
    (device: TestDevice, id: string) => device.drafts.editor.deleteDraft(id),
  ],
])('a draft %s on another device', (_, recoveryReason, closeDraft) => {
  it('is removed when it has no unsent edits', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    await closeDraft(otherDevice, draftId);

    await device.sync();

    expect(device.listStoredRecords()).toEqual([]);
  });

  it('becomes a new draft when it has unsent text', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    await closeDraft(otherDevice, draftId);

    device.edit(draftId, { note: 'One more thing' });
    await device.sync();

    expect(device.findDraft(draftId)).toBeUndefined();
    expect(device.listDrafts()).toMatchObject([
      { recoveryReason, content: { note: 'One more thing' } },
    ]);
  });

  it('uploads an unsent photo into the new draft', async () => {
    const { mia, device, otherDevice, draftId } = await setUpTwoDevices();
    await closeDraft(otherDevice, draftId);

    await device.addMedia(draftId);
    await device.waitForUploads();

    const { attachments } = await getServerContent(mia, device.listDrafts()[0].id);
    expect(attachments).toMatchObject([{ kind: 'photo', uploadState: 'uploaded' }]);
  });

  it('adds a file that was still being copied to the new draft', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    await closeDraft(otherDevice, draftId);
    const { finishImport } = await device.startImport(draftId);

    await device.sync();
    await finishImport();

    expect(device.listDrafts()).toMatchObject([
      { recoveryReason, attachments: [{ kind: 'photo' }] },
    ]);
  });

  it('is kept while the server is unreachable', async () => {
    const { device, otherDevice, draftId } = await setUpTwoDevices();
    device.faults.inject(/./, dropRequest);
    await closeDraft(otherDevice, draftId);

    await device.sync();

    expect(device.listNotes()).toEqual(['First words']);
  });
});
