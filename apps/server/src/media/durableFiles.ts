import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const TEMPORARY_FILE_SUFFIX = '.tmp';

export async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function renameDurably(sourcePath: string, targetPath: string): Promise<void> {
  // fsync before rename: `targetPath` must never name a partial file.
  await flushToDisk(sourcePath);
  await rename(sourcePath, targetPath);
  await flushToDisk(dirname(targetPath));
}

/** Creates or replaces the file atomically. When `content` throws, the old file stays. */
export async function writeFileDurably(
  filePath: string,
  content: string | AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryPath = filePath + TEMPORARY_FILE_SUFFIX;
  try {
    await writeFile(temporaryPath, content);
    await renameDurably(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
