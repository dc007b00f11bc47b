import { onlineManager } from '@tanstack/react-query';

import { DAY_MS } from '../../../server/src/Clock';
import type { TestServer } from '../../../server/test/support/createTestServer';
import { createUser, type TestUser } from '../../../server/test/support/factories';
import { ApiClient } from '../../src/api/ApiClient';
import { ServerClock } from '../../src/api/ServerClock';
import {
  createDraftServices,
  startDraftServices,
  type DraftServices,
} from '../../src/features/drafts/createDraftServices';
import type { DraftContent } from '../../src/features/drafts/DraftContent';
import { selectListedDrafts } from '../../src/features/drafts/DraftsState';
import { sealDraft } from '../../src/features/drafts/sealDraft';
import type { NewMedia } from '../../src/features/uploads/MediaImporter';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_PHOTO_BYTES } from '../fakes/sampleFiles';
import { createAppServer } from '../support/createAppServer';
import { FaultInjector } from './FaultInjector';
import { waitForResult, waitUntil } from './waitUntil';

export const LOCATION = { kind: 'location', meta: { lat: 1, lng: 2, label: 'Porto' } } as const;

export type MediaOptions = Partial<NewMedia> & { bytes?: Uint8Array };

const devices: TestDevice[] = [];

afterEach(() => {
  devices.splice(0).forEach((device) => device.stop());
  onlineManager.setOnline(true);
});

/** The draft services of one phone, without React, connected to the real server. */
export class TestDevice {
  readonly faults: FaultInjector;
  readonly services: FakeServices;
  drafts: DraftServices;
  stop = () => {};

  constructor(
    server: TestServer,
    private user: TestUser,
  ) {
    this.faults = new FaultInjector(server.fetch);
    this.services = createFakeServices({ serverUrl: server.baseUrl, fetch: this.faults.fetch });
    this.drafts = this.start();
    devices.push(this);
  }

  /** Drops everything in memory and keeps the storage and files. */
  restart(user = this.user) {
    this.stop();
    this.user = user;
    this.drafts = this.start();
  }

  createDraft(content: Partial<DraftContent> = {}) {
    const draftId = this.drafts.editor.createDraft([]);
    const unlockAt = new Date(Date.now() + DAY_MS).toISOString();
    this.edit(draftId, { title: 'Cherries', note: 'First words', unlockAt, ...content });
    return draftId;
  }

  async createSyncedDraft(content: Partial<DraftContent> = {}) {
    const draftId = this.createDraft(content);
    await this.sync();
    return draftId;
  }

  edit(draftId: string, changes: Partial<DraftContent>) {
    this.drafts.editor.editContent(draftId, changes);
  }

  /** Defaults to a valid photo. Resolves to the reason for a refusal, or undefined. */
  async addMedia(draftId: string, { bytes = SAMPLE_PHOTO_BYTES, ...fields }: MediaOptions = {}) {
    const uri = this.services.files.createTemporaryFile(bytes);
    const [rejection] = await this.drafts.mediaImporter.addMedia(draftId, [
      {
        kind: 'photo',
        uri,
        fileName: 'photo.jpg',
        mimeType: null,
        sizeBytes: bytes.length,
        ...fields,
      },
    ]);
    return rejection?.reason;
  }

  /** Starts adding a photo, and stops between its copy and its attachment until `finishImport`. */
  async startImport(draftId: string) {
    const { files } = this.services;
    const importFile = files.importFile.bind(files);
    let releaseImport;
    jest.spyOn(files, 'importFile').mockImplementationOnce(async (sourceUri, path) => {
      const sizeBytes = await importFile(sourceUri, path);
      await new Promise((resolve) => (releaseImport = resolve));
      return sizeBytes;
    });
    const result = this.addMedia(draftId);
    await waitUntil(() => releaseImport);
    return {
      finishImport() {
        releaseImport();
        return result;
      },
    };
  }

  /** Waits until no upload is pending. */
  waitForUploads() {
    return waitUntil(() =>
      this.listDrafts()
        .flatMap(({ attachments }) => attachments)
        .every(({ uploadState }) => uploadState !== 'pending'),
    );
  }

  sync() {
    return this.drafts.syncQueue.syncAllDrafts();
  }

  seal(draftId: string, signal = new AbortController().signal) {
    return waitForResult(sealDraft(this.drafts, draftId, { signal, onRequest: () => {} }));
  }

  findDraft(draftId: string) {
    return this.drafts.store.findDraft(draftId);
  }

  listDrafts() {
    return selectListedDrafts(this.drafts.store.state.getState());
  }

  listNotes() {
    return this.listDrafts().map(({ content }) => content.note);
  }

  listStoredRecords() {
    return [...this.services.storage.values].filter(([key]) => key.startsWith('drafts/'));
  }

  private start() {
    const { services, user } = this;
    const clock = new ServerClock(services.storage);
    const client = new ApiClient({ ...services, clock, token: user.token });
    const drafts = createDraftServices({
      userId: user.id,
      services,
      client,
      clock,
      onSealed: () => {},
    });
    this.stop = startDraftServices(drafts);
    return drafts;
  }
}

export async function setUpDevice(serverOptions = {}) {
  const server = await createAppServer(serverOptions);
  const mia = await createUser(server, 'mia');
  return { server, mia, device: new TestDevice(server, mia) };
}

export function getServerContent(user: TestUser, draftId: string) {
  return user.requestOrThrow('GET', `/capsules/${draftId}/content`);
}

export async function getServerCapsule(user: TestUser, capsuleId: string) {
  return (await user.requestOrThrow('GET', `/capsules/${capsuleId}`)).capsule;
}
