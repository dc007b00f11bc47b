import path from 'node:path';
import type { Readable } from 'node:stream';

import { DataStore, Server, Upload } from '@tus/server';

import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import type { UploadDirectory } from './UploadDirectory.ts';
import type { UploadFinalizer } from './UploadFinalizer.ts';
import { findPendingUpload } from './uploadRepository.ts';

export const UPLOAD_PATH = '/uploads';

/** How long a stalled PATCH keeps its lock once its retry has arrived. The retry busy-waits. */
const LOCK_DRAIN_TIMEOUT_MS = 100;

interface TusDependencies {
  database: Database;
  uploadDirectory: UploadDirectory;
  finalizer: UploadFinalizer;
}

/**
 * Used instead of @tus/file-store, which keeps a second record of each upload in a JSON file and
 * hides ENOSPC behind a generic error.
 */
class AttachmentDataStore extends DataStore {
  constructor(private readonly dependencies: TusDependencies) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const { database, uploadDirectory } = this.dependencies;
    // Read first: finalization deletes the file after it ends the upload, and that is not offset 0.
    const offset = await uploadDirectory.getOffset(id);
    const upload = await findPendingUpload(database, id);
    if (!upload) throw new ApiError('not_found', `Upload ${id} has ended`);
    return new Upload({ id, size: upload.uploadSizeBytes, offset });
  }

  override write(chunk: Readable, id: string, offset: number): Promise<number> {
    return this.dependencies.uploadDirectory.writeChunk(id, offset, chunk);
  }
}

/** It authorizes nothing and implements every tus method, so expose it through a guarded route. */
export function createTusServer(dependencies: TusDependencies): Server {
  return new Server({
    path: UPLOAD_PATH,
    datastore: new AttachmentDataStore(dependencies),
    allowedOrigins: [],
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    // The default takes the id from the end of the whole URL, which the query string could set.
    getFileIdFromRequest: (request) => path.posix.basename(new URL(request.url).pathname),
    onUploadFinish: (_request, upload) => {
      void dependencies.finalizer.finalizeUpload(upload.id);
      return Promise.resolve({});
    },
    // Anything but a protocol error goes to the application's error handler.
    onResponseError: (_request, error) => {
      if (!('status_code' in error)) throw error;
      return undefined;
    },
  });
}
