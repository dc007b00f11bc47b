import { BYTES_PER_MEGABYTE } from '@capsule/contract';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import type { FileStore } from '../../services/files';
import { UploadError } from './uploadFailures';

export const CHUNK_SIZE_BYTES = BYTES_PER_MEGABYTE;

/** Allows for a connection as slow as 70 kbit/s. */
const CHUNK_TIMEOUT_MS = 120_000;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

export interface TransferContext {
  client: ApiClient;
  files: FileStore;
  signal: AbortSignal;
  /** Receives the number of bytes that the server holds. */
  onProgress: (offset: number) => void;
}

function readOffset(response: Response): number {
  const offset = Number.parseInt(response.headers.get('Upload-Offset') ?? '', 10);
  if (Number.isNaN(offset)) {
    throw new ApiError('unexpected_response', 'tus response has no Upload-Offset header');
  }
  return offset;
}

/** Sends a file by tus 1.0 from the server's current offset, with one chunk in memory. */
export async function sendFile(
  { client, files, signal, onProgress }: TransferContext,
  { path, sizeBytes, uploadUrl }: { path: string; sizeBytes: number; uploadUrl: string },
): Promise<void> {
  if (!(await files.hasFile(path))) throw new UploadError('file_missing');
  let offset = readOffset(
    await client.request('HEAD', uploadUrl, { headers: TUS_HEADERS, signal }),
  );
  onProgress(offset);

  while (offset < sizeBytes) {
    const bytes = await files.readBytes(
      path,
      offset,
      Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset),
    );
    if (bytes.length === 0) throw new UploadError('file_damaged');
    const response = await client.request('PATCH', uploadUrl, {
      bytes,
      headers: {
        ...TUS_HEADERS,
        'Upload-Offset': String(offset),
        'Content-Type': 'application/offset+octet-stream',
      },
      signal,
      timeoutMs: CHUNK_TIMEOUT_MS,
    });
    offset = readOffset(response);
    onProgress(offset);
  }
}
