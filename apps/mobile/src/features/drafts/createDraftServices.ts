import type { Capsule } from '@capsule/contract';

import type { ApiClient } from '../../api/ApiClient';
import type { ServerClock } from '../../api/ServerClock';
import type { Unsubscribe } from '../../services/results';
import type { Services } from '../../services/Services';
import { MediaImporter } from '../uploads/MediaImporter';
import { UploadQueue } from '../uploads/UploadQueue';
import { DraftEditor } from './DraftEditor';
import { DraftStore } from './DraftStore';
import { DraftSyncQueue } from './DraftSyncQueue';

export interface DraftServices {
  store: DraftStore;
  editor: DraftEditor;
  syncQueue: DraftSyncQueue;
  mediaImporter: MediaImporter;
  uploadQueue: UploadQueue;
}

interface DraftServicesOptions {
  userId: string;
  services: Pick<Services, 'storage' | 'files' | 'mediaPicker' | 'errorReporter' | 'createId'>;
  client: ApiClient;
  clock: ServerClock;
  /** Called when a draft turns out to be sealed, by this device or another. */
  onSealed: (capsule: Capsule) => void;
}

/** Reads the user's drafts from storage. Nothing is sent before `startDraftServices`. */
export function createDraftServices(options: DraftServicesOptions): DraftServices {
  const { userId, services, client, clock, onSealed } = options;
  const { files, mediaPicker, errorReporter, createId } = services;
  const store = new DraftStore(services, userId);
  const syncQueue = new DraftSyncQueue({ store, client, clock, createId, errorReporter, onSealed });
  const editor = new DraftEditor({ store, syncQueue, clock, createId });
  return {
    store,
    syncQueue,
    editor,
    mediaImporter: new MediaImporter({
      store,
      editor,
      files,
      mediaPicker,
      errorReporter,
      createId,
    }),
    uploadQueue: new UploadQueue({ store, syncQueue, client, files, errorReporter }),
  };
}

export function startDraftServices({ store, syncQueue, uploadQueue }: DraftServices): Unsubscribe {
  void store.deleteUnreferencedFiles();
  const stopSync = syncQueue.start();
  const stopUploads = uploadQueue.start();
  return () => {
    stopUploads();
    stopSync();
  };
}
