import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type } from 'arktype';

import { writeFileDurably } from '../media/durableFiles.ts';

const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'capsule-backup.json';

const Snapshot = type({ createdAt: 'string', sha256: /^[\da-f]{64}$/ });
export type Snapshot = typeof Snapshot.infer;

/** The part of the manifest that every format version has. */
const ManifestHeader = type('string.json.parse').to({ formatVersion: 'number' });

const BackupManifest = type({
  /** See `getDatabaseCreatedAt`. */
  databaseCreatedAt: 'string',
  /** Null until the first run completes. */
  snapshot: Snapshot.or('null'),
});
export type BackupManifest = typeof BackupManifest.infer;

/** Returns null when `backupDirectory` is not a backup. Throws for a newer format. */
export async function readManifest(backupDirectory: string): Promise<BackupManifest | null> {
  const manifestPath = join(backupDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return null;

  const header = ManifestHeader(await readFile(manifestPath, 'utf8'));
  if (header instanceof type.errors) throw new Error(`${manifestPath} ${header.summary}`);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new Error(
      `The backup has format ${header.formatVersion}, and this server supports ${BACKUP_FORMAT_VERSION}. Upgrade the server.`,
    );
  }
  const manifest = BackupManifest(header);
  if (manifest instanceof type.errors) throw new Error(`${manifestPath}: ${manifest.summary}`);
  return manifest;
}

/** The commit point of a backup: the manifest names the one snapshot that a restore uses. */
export function writeManifest(backupDirectory: string, manifest: BackupManifest): Promise<void> {
  const json = JSON.stringify({ formatVersion: BACKUP_FORMAT_VERSION, ...manifest }, null, 2);
  return writeFileDurably(join(backupDirectory, MANIFEST_FILE_NAME), `${json}\n`);
}
