import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

/** The directory is deleted after the last test of the file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'capsule-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Returns the relative path of each file below `directory`, sorted. */
export function listFilePaths(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the bytes of each file below `directory`, by relative path. */
export function readDirectory(directory: string) {
  return Object.fromEntries(
    listFilePaths(directory).map((path) => [path, readFileSync(join(directory, path))]),
  );
}
