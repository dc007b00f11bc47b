import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type } from 'arktype';

import { writeFileDurably } from '../media/durableFiles.ts';

const FILE_NAME = 'last-restore.json';

/** The restored data lacks every change between these two ISO 8601 timestamps. */
const RestoreRecord = type({ snapshotCreatedAt: 'string', restoredAt: 'string' });
type RestoreRecord = typeof RestoreRecord.infer;

export function writeRestoreRecord(dataDirectory: string, record: RestoreRecord): Promise<void> {
  return writeFileDurably(join(dataDirectory, FILE_NAME), `${JSON.stringify(record, null, 2)}\n`);
}

/** Returns null when `dataDirectory` was not created by a restore. */
export async function readRestoreRecord(dataDirectory: string): Promise<RestoreRecord | null> {
  const recordPath = join(dataDirectory, FILE_NAME);
  if (!existsSync(recordPath)) return null;
  const record = type('string.json.parse').to(RestoreRecord)(await readFile(recordPath, 'utf8'));
  if (record instanceof type.errors) throw new Error(`${recordPath}: ${record.summary}`);
  return record;
}
