import type { Dirent } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, posix } from 'node:path';

import { hasSystemErrorCode } from '../media/systemErrors.ts';

/** The root of a freshly formatted ext4 volume has it. */
const FILE_SYSTEM_ENTRY_NAME = 'lost+found';

/** A directory that does not exist has no entries. */
export async function listEntries(directory: string): Promise<Dirent[]> {
  try {
    const entries = await readdir(directory, { withFileTypes: true });
    return entries.filter(({ name }) => name !== FILE_SYSTEM_ENTRY_NAME);
  } catch (error) {
    if (hasSystemErrorCode(error, 'ENOENT')) return [];
    throw error;
  }
}

export async function isDirectoryEmpty(
  directory: string,
  ignoredNames: string[],
): Promise<boolean> {
  return (await listEntries(directory)).every(({ name }) => ignoredNames.includes(name));
}

/** Yields the path of each file below `rootDirectory`, relative to it and with forward slashes. */
export async function* generateFileKeys(
  rootDirectory: string,
  prefix = '',
): AsyncGenerator<string> {
  for (const entry of await listEntries(join(rootDirectory, prefix))) {
    const key = posix.join(prefix, entry.name);
    if (entry.isDirectory()) yield* generateFileKeys(rootDirectory, key);
    else yield key;
  }
}
