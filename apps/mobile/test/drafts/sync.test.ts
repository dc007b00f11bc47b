import { onlineManager } from '@tanstack/react-query';

import { createUser, deleteAccount } from '../../../server/test/support/factories';
import { hasUnsentEdits } from '../../src/features/drafts/Draft';
import { dropRequest, dropResponse, SAVE_REQUEST } from './FaultInjector';
import { getServerCapsule, getServerContent, LOCATION, setUpDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

describe('autosave', () => {
  it('sends one request for a burst of edits', async () => {
    const { device, mia } = await setUpDevice();
    await device.sync();
    const draftId = device.createDraft();

    for (const note of ['W', 'We', 'We missed']) device.edit(draftId, { note });
    await waitUntil(() => !hasUnsentEdits(device.findDraft(draftId)));

    expect(device.faults.listRequests(SAVE_REQUEST)).toHaveLength(1);
    expect((await getServerContent(mia, draftId)).note).toBe('We missed');
  });

  it('sends an edit that was made while a save was in flight', async () => {
    const { device, mia } = await setUpDevice();
    const hold = device.faults.holdRequest(SAVE_REQUEST);
    const draftId = device.createDraft({ note: 'First' });
    await waitUntil(() => hold.isReached);

    device.edit(draftId, { note: 'Second' });
    hold.release();
    await waitUntil(() => !hasUnsentEdits(device.findDraft(draftId)));

    expect((await getServerContent(mia, draftId)).note).toBe('Second');
  });

  it('sends offline edits when the connection returns', async () => {
    const { device, mia } = await setUpDevice();
    onlineManager.setOnline(false);
    const draftId = device.createDraft({ note: 'Written in a tunnel' });
    await jest.advanceTimersByTimeAsync(60_000);

    onlineManager.setOnline(true);
    await waitUntil(() => !hasUnsentEdits(device.findDraft(draftId)));

    expect((await getServerContent(mia, draftId)).note).toBe('Written in a tunnel');
  });

  it('repeats a failed save without another edit', async () => {
    const { device, mia } = await setUpDevice();
    await device.sync();
    device.faults.injectOnce(SAVE_REQUEST, dropRequest);

    const draftId = device.createDraft({ note: 'Second attempt' });
    await waitUntil(() => !hasUnsentEdits(device.findDraft(draftId)));

    expect((await getServerContent(mia, draftId)).note).toBe('Second attempt');
  });

  it('does not mistake its own unacknowledged save for an edit on another device', async () => {
    const { device } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    device.faults.injectOnce(SAVE_REQUEST, dropResponse);
    device.edit(draftId, { note: 'Second' });
    await device.sync();

    device.edit(draftId, { note: 'Third' });
    device.restart();
    await device.sync();

    expect(device.listNotes()).toEqual(['Third']);
  });

  it('keeps a change of recipients whose save never arrived', async () => {
    const { server, device, mia } = await setUpDevice();
    const { id, handle, displayName } = await createUser(server, 'sam');
    const draftId = await device.createSyncedDraft();
    device.faults.injectOnce(SAVE_REQUEST, dropRequest);
    device.edit(draftId, { recipients: [{ id, handle, displayName }] });
    await device.sync();

    await device.sync();

    expect((await getServerCapsule(mia, draftId)).recipients).toMatchObject([{ id }]);
  });

  it('leaves the title as typed although the server normalizes it', async () => {
    const { device } = await setUpDevice();
    const draftId = await device.createSyncedDraft({ title: 'The long ' });

    await device.drafts.syncQueue.syncDraft(draftId);

    expect(device.findDraft(draftId).content.title).toBe('The long ');
  });

  it('keeps a note over the limit on the device and still sends the other fields', async () => {
    const { device, mia } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    const note = 'x'.repeat(5001);

    device.edit(draftId, { title: 'New title', note });
    await device.sync();
    await device.sync();

    expect(device.listNotes()).toEqual([note]);
    expect((await getServerCapsule(mia, draftId)).title).toBe('New title');
  });

  it('removes a recipient who deleted their account', async () => {
    const { server, device } = await setUpDevice();
    const sam = await createUser(server, 'sam');
    await deleteAccount(server, sam, 'erase');

    const draftId = await device.createSyncedDraft({
      recipients: [{ id: sam.id, handle: 'sam', displayName: 'Sam' }],
    });

    expect(device.findDraft(draftId).content.recipients).toEqual([]);
  });

  it('replaces the attachment of the same meta kind on the server', async () => {
    const { device, mia } = await setUpDevice();
    const draftId = device.createDraft();
    device.drafts.editor.setMetaAttachment(draftId, LOCATION);
    await device.sync();

    const meta = { lat: null, lng: null, label: 'Home' };
    device.drafts.editor.setMetaAttachment(draftId, { kind: 'location', meta });
    await device.sync();

    expect((await getServerContent(mia, draftId)).attachments).toMatchObject([{ meta }]);
  });
});

describe('deleting a draft', () => {
  it('erases its text and files from the device at once, while offline', async () => {
    const { device } = await setUpDevice();
    const draftId = await device.createSyncedDraft({ note: 'Secret' });
    onlineManager.setOnline(false);
    await device.addMedia(draftId);

    await device.drafts.editor.deleteDraft(draftId);

    expect(JSON.stringify(device.listStoredRecords())).not.toContain('Secret');
    expect(device.services.files.listPaths()).toEqual([]);
  });

  it('sends a queued delete after a restart instead of importing the draft again', async () => {
    const { device, mia } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    onlineManager.setOnline(false);
    await device.drafts.editor.deleteDraft(draftId);

    device.restart();
    onlineManager.setOnline(true);
    await device.sync();

    expect((await mia.get(`/capsules/${draftId}`)).status).toBe(404);
    expect(device.listStoredRecords()).toEqual([]);
  });

  it('drops the queued writes', async () => {
    const { device } = await setUpDevice();
    onlineManager.setOnline(false);
    const draftId = device.createDraft();
    await device.addMedia(draftId);

    await device.drafts.editor.deleteDraft(draftId);
    onlineManager.setOnline(true);
    await device.sync();

    expect(device.faults.listRequests(/^(POST|PUT|PATCH)/)).toEqual([]);
  });

  it('deletes a draft whose first save was still in flight', async () => {
    const { device, mia } = await setUpDevice();
    const hold = device.faults.holdRequest(SAVE_REQUEST);
    const draftId = device.createDraft();
    await waitUntil(() => hold.isReached);

    const deletion = device.drafts.editor.deleteDraft(draftId);
    hold.release();
    await deletion;

    expect((await mia.get(`/capsules/${draftId}`)).status).toBe(404);
  });
});
