import { onlineManager } from '@tanstack/react-query';

import { createDraft, createUser } from '../../../server/test/support/factories';
import { getServerContent, setUpDevice } from './TestDevice';

describe('draft storage', () => {
  it('keeps the last edit across a restart without a connection', async () => {
    const { device } = await setUpDevice();
    onlineManager.setOnline(false);
    const draftId = device.createDraft();
    device.edit(draftId, { note: 'Last keystroke 🍒' });

    device.restart();

    expect(device.listNotes()).toEqual(['Last keystroke 🍒']);
  });

  it('does not keep a draft without text or attachments', async () => {
    const { device, mia } = await setUpDevice();

    await device.createSyncedDraft({ title: ' ', note: '\n', color: 'sky' });

    expect(device.listStoredRecords()).toEqual([]);
    expect((await mia.get('/capsules?tab=drafts')).body.capsules).toEqual([]);
  });

  it('deletes a draft that the user emptied once the editor closes', async () => {
    const { device, mia } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    device.edit(draftId, { title: '', note: '' });

    await device.drafts.editor.closeDraft(draftId);

    expect(device.listStoredRecords()).toEqual([]);
    expect((await mia.get(`/capsules/${draftId}`)).status).toBe(404);
  });

  it('keeps an emptied draft whose picked file is still being copied', async () => {
    const { device } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    device.edit(draftId, { title: '', note: '' });
    const { finishImport } = await device.startImport(draftId);

    await device.drafts.editor.closeDraft(draftId);
    await finishImport();

    expect(device.listDrafts()).toMatchObject([{ attachments: [{ kind: 'photo' }] }]);
  });

  it('hides a draft from another account on the same device', async () => {
    const { server, device } = await setUpDevice();
    device.createDraft();

    device.restart(await createUser(server, 'sam'));

    expect(device.listDrafts()).toEqual([]);
  });

  it('keeps an unsent draft while another account uses the device', async () => {
    const { server, device, mia } = await setUpDevice();
    onlineManager.setOnline(false);
    device.createDraft({ note: 'Unsent' });

    device.restart(await createUser(server, 'sam'));
    device.restart(mia);

    expect(device.listNotes()).toEqual(['Unsent']);
  });

  it.each([
    ['is damaged', '{"formatVersion":1,"content":{"note":"Half a rec'],
    ['has a newer format', '{"formatVersion":2,"note":"From the future"}'],
  ])('leaves a record in place that %s', async (_, record) => {
    const { server, device, mia } = await setUpDevice();
    device.stop();
    const key = `drafts/${mia.id}/${(await createDraft(server, mia)).id}`;
    device.services.storage.setString(key, record);

    device.restart();
    await device.sync();

    expect(device.listStoredRecords()).toEqual([[key, record]]);
  });

  it('marks a draft as unsaved when the storage is full', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    device.services.storage.writeError = new Error('ENOSPC');

    device.edit(draftId, { note: 'Only in memory' });

    expect(device.drafts.store.state.getState().unsavedDraftIds).toEqual([draftId]);
  });

  it('still sends an edit that the storage refused', async () => {
    const { device, mia } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    device.services.storage.writeError = new Error('ENOSPC');
    device.edit(draftId, { note: 'Only in memory' });

    await device.sync();

    expect((await getServerContent(mia, draftId)).note).toBe('Only in memory');
  });

  it('erases the records and files of a deleted account', async () => {
    const { device } = await setUpDevice();
    onlineManager.setOnline(false);
    await device.addMedia(device.createDraft());

    await device.drafts.store.eraseAllDrafts();

    expect(device.listStoredRecords()).toEqual([]);
    expect(device.services.files.listPaths()).toEqual([]);
  });
});
