import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../server/src/Clock';
import { createUser, deleteAccount } from '../../../server/test/support/factories';
import { SAMPLE_VIDEO_BYTES } from '../fakes/sampleFiles';
import { dropRequest, dropResponse, SEAL_REQUEST } from './FaultInjector';
import { getServerCapsule, getServerContent, LOCATION, setUpDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

describe('sealing', () => {
  it('seals the last edit, whether or not autosave has sent it', async () => {
    const { server, mia, device } = await setUpDevice();
    const draftId = await device.createSyncedDraft();
    device.edit(draftId, { note: 'Final words' });

    await device.seal(draftId);

    await server.advanceClock(DAY_MS);
    expect((await getServerContent(mia, draftId)).note).toBe('Final words');
  });

  it('waits for the uploads and keeps the order of the attachments', async () => {
    const { server, mia, device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId);
    device.drafts.editor.setMetaAttachment(draftId, LOCATION);
    await device.addMedia(draftId, { kind: 'file' });

    await device.seal(draftId);

    await server.advanceClock(DAY_MS);
    const { attachments } = await getServerContent(mia, draftId);
    expect(attachments.map(({ kind }) => kind)).toEqual(['photo', 'location', 'file']);
  });

  it('includes a picked file that is still being copied', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();

    void device.addMedia(draftId);

    expect(await device.seal(draftId)).toMatchObject({ capsule: { attachmentCount: 1 } });
  });

  it('deletes the note and media from the device once the server confirms', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId);

    await device.seal(draftId);

    expect(device.listStoredRecords()).toEqual([]);
    expect(device.services.files.listPaths()).toEqual([]);
  });

  it('leaves no temporary copy of a picked file or its poster', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId, { kind: 'video', bytes: SAMPLE_VIDEO_BYTES });

    await device.seal(draftId);

    expect([...device.services.files.bytesByUri.keys()]).toEqual([]);
  });

  it('deletes a downloaded copy of an attachment', async () => {
    const { mia, device } = await setUpDevice();
    const { files } = device.services;
    const draftId = device.createDraft();
    await device.addMedia(draftId);
    await device.waitForUploads();
    const [photo] = (await getServerContent(mia, draftId)).attachments;
    const downloadUri = await files.downloadToCache(photo.url, 'photo.jpg');

    await device.seal(draftId);

    expect(files.bytesByUri.has(downloadUri)).toBe(false);
  });

  it('keeps the note and media when the request does not arrive', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId);
    device.faults.inject(SEAL_REQUEST, dropRequest);

    await device.seal(draftId);

    expect(device.listNotes()).toEqual(['First words']);
    expect(device.services.files.listPaths()).toHaveLength(1);
  });

  it('reports a request that does not arrive', async () => {
    const { device } = await setUpDevice();
    device.faults.inject(SEAL_REQUEST, dropRequest);

    const result = await device.seal(device.createDraft());

    expect(result).toMatchObject({ status: 'failed', error: { code: 'network' } });
  });

  it('keeps the draft when the upload took the date under the minimum', async () => {
    const { server, device } = await setUpDevice();
    const unlockAt = new Date(Date.now() + HOUR_MS + 5 * MINUTE_MS).toISOString();
    const draftId = device.createDraft({ unlockAt });
    device.faults.injectOnce(/^PATCH/, (sendRequest) => {
      server.clock.advance(10 * MINUTE_MS);
      return sendRequest();
    });
    await device.addMedia(draftId);

    const result = await device.seal(draftId);

    expect(result).toMatchObject({ status: 'failed', error: { code: 'unlock_too_soon' } });
    expect(device.listNotes()).toEqual(['First words']);
  });

  it('does not seal without a recipient whose account was deleted', async () => {
    const { server, device } = await setUpDevice();
    const sam = await createUser(server, 'sam');
    const recipients = [{ id: sam.id, handle: 'sam', displayName: 'Sam' }];
    const draftId = await device.createSyncedDraft({ recipients });
    await deleteAccount(server, sam, 'erase');

    const result = await device.seal(draftId);

    expect(result).toMatchObject({ status: 'failed', error: { code: 'recipient_invalid' } });
  });

  it('reports an upload that the server refused', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId, { bytes: new TextEncoder().encode('Not a photo') });

    expect(await device.seal(draftId)).toMatchObject({ status: 'upload_failed' });
  });

  it('retries an upload that had failed for lack of a connection', async () => {
    const { device } = await setUpDevice();
    const draftId = device.createDraft();
    device.faults.inject(/^PATCH/, dropRequest);
    await device.addMedia(draftId);
    await device.waitForUploads();
    device.faults.clearFaults();

    expect(await device.seal(draftId)).toMatchObject({ status: 'sealed' });
  });

  it('leaves a draft when it is stopped during an upload', async () => {
    const { mia, device } = await setUpDevice();
    const draftId = device.createDraft();
    const abortController = new AbortController();
    device.faults.injectOnce(/^PATCH/, (sendRequest) => {
      abortController.abort();
      return sendRequest();
    });
    await device.addMedia(draftId);

    await device.seal(draftId, abortController.signal);
    await device.waitForUploads();

    expect((await getServerCapsule(mia, draftId)).status).toBe('draft');
  });
});

describe('a lost seal response', () => {
  async function setUpUnconfirmedSeal() {
    const { mia, device } = await setUpDevice();
    const draftId = device.createDraft();
    await device.addMedia(draftId);
    device.faults.disconnectAfter(SEAL_REQUEST);
    return { mia, device, draftId, result: await device.seal(draftId) };
  }

  it('counts as sealed when the status can be read', async () => {
    const { device } = await setUpDevice();
    device.faults.inject(SEAL_REQUEST, dropResponse);

    expect(await device.seal(device.createDraft())).toMatchObject({ status: 'sealed' });
  });

  it('is unconfirmed when the status cannot be read', async () => {
    const { result } = await setUpUnconfirmedSeal();

    expect(result).toEqual({ status: 'unconfirmed' });
  });

  it('keeps the note and media while the seal is unconfirmed', async () => {
    const { device } = await setUpUnconfirmedSeal();

    expect(device.listNotes()).toEqual(['First words']);
    expect(device.services.files.listPaths()).toHaveLength(1);
  });

  it('succeeds on the second attempt', async () => {
    const { device, draftId } = await setUpUnconfirmedSeal();
    device.faults.clearFaults();

    expect(await device.seal(draftId)).toMatchObject({ status: 'sealed' });
  });

  it('is confirmed in the background once the server answers', async () => {
    const { device } = await setUpUnconfirmedSeal();

    device.faults.clearFaults();
    await waitUntil(() => device.listStoredRecords().length === 0);

    expect(device.services.files.listPaths()).toEqual([]);
  });

  it('is confirmed after a restart, without another write', async () => {
    const { device } = await setUpUnconfirmedSeal();
    const writeCount = device.faults.listRequests(/^(POST|PUT)/).length;
    device.faults.clearFaults();

    device.restart();
    await device.sync();

    expect(device.listStoredRecords()).toEqual([]);
    expect(device.faults.listRequests(/^(POST|PUT)/)).toHaveLength(writeCount);
  });

  it('keeps edits made afterwards as a new draft', async () => {
    const { device, draftId } = await setUpUnconfirmedSeal();
    device.edit(draftId, { note: 'An afterthought' });

    device.faults.clearFaults();
    await device.sync();

    expect(device.findDraft(draftId)).toBeUndefined();
    expect(device.listNotes()).toEqual(['An afterthought']);
  });
});
