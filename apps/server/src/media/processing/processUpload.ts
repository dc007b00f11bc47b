import { readFile } from 'node:fs/promises';

import type { MediaKind } from '@capsule/contract';

import { processAudio } from './processAudio.ts';
import type { ProcessedFile } from './ProcessedFile.ts';
import { processPhoto } from './processPhoto.ts';
import { processVideo } from './processVideo.ts';

/**
 * Verifies the file at `uploadPath` without changing it, and may write to `temporaryPath`.
 * Rejects with `MediaRejectedError` when the content is not acceptable as `kind`.
 */
export async function processUpload(
  kind: MediaKind,
  uploadPath: string,
  temporaryPath: string,
): Promise<ProcessedFile> {
  switch (kind) {
    case 'photo':
      return processPhoto(await readFile(uploadPath));
    case 'video':
      return processVideo(uploadPath, temporaryPath);
    case 'audio':
      return processAudio(uploadPath);
    case 'file':
      return { content: { path: uploadPath } };
  }
}
