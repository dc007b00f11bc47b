import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { restoreBackup } from '../../src/admin/restoreBackup.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { listFilePaths, readDirectory } from '../support/directories.ts';
import { createAdminFixture } from './adminFixtures.ts';

let fixture, file, snapshotPath, manifestPath;

beforeEach(async () => {
  fixture = await createAdminFixture();
  file = await fixture.addFile('letter');
  await fixture.createBackup();
  const snapshotDirectory = join(fixture.backupDirectory, 'snapshots');
  snapshotPath = join(snapshotDirectory, readdirSync(snapshotDirectory)[0]);
  manifestPath = join(fixture.backupDirectory, 'capsule-backup.json');
});

it('restores into an existing empty directory', async () => {
  mkdirSync(fixture.restoreDirectory);
  await fixture.restoreBackup();
  expect(await fixture.readRestoredFiles()).toEqual(['letter']);
});

it('restores onto a mount point that has lost+found', async () => {
  mkdirSync(join(fixture.restoreDirectory, 'lost+found'), { recursive: true });
  await fixture.restoreBackup();
  expect(await fixture.readRestoredFiles()).toEqual(['letter']);
});

it('leaves the backup unchanged', async () => {
  const expectedFiles = readDirectory(fixture.backupDirectory);
  await fixture.restoreBackup();
  expect(readDirectory(fixture.backupDirectory)).toEqual(expectedFiles);
});

it('restores no retention lease', async () => {
  await fixture.restoreBackup();
  const { database } = await createTestServer({ dataDirectory: fixture.restoreDirectory });
  expect(await database.selectFrom('fileRetentionLeases').selectAll().execute()).toEqual([]);
});

it('refuses to overwrite existing data', async () => {
  const restore = restoreBackup(fixture.context, { backupDirectory: fixture.backupDirectory });
  await expect(restore).rejects.toThrow('is not empty');
});

it.each([
  ['a missing file', () => rmSync(file.copyPath), 'Damaged files: 1'],
  ['a corrupt file', () => writeFileSync(file.copyPath, 'LETTER'), 'Damaged files: 1'],
  ['a missing snapshot', () => rmSync(snapshotPath), 'is missing'],
  ['a corrupt snapshot', () => writeFileSync(snapshotPath, 'x', { flag: 'a' }), 'is corrupt'],
  ['no manifest', () => rmSync(manifestPath), 'is not a backup'],
  ['a truncated manifest', () => writeFileSync(manifestPath, '{"format'), 'must be a JSON string'],
  ['a newer format', () => writeFileSync(manifestPath, '{"formatVersion":2}'), 'has format 2'],
])('writes nothing for a backup with %s', async (_, damageBackup, expectedMessage) => {
  damageBackup();
  await expect(fixture.restoreBackup()).rejects.toThrow(expectedMessage);
  expect(existsSync(fixture.restoreDirectory)).toBe(false);
});

it('refuses the snapshot of a newer server', async () => {
  new Sqlite(snapshotPath).exec("INSERT INTO migrations VALUES ('9999_future', '')").close();
  const sha256 = createHash('sha256').update(readFileSync(snapshotPath)).digest('hex');
  renameSync(snapshotPath, join(dirname(snapshotPath), `${sha256}.sqlite`));
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  manifest.snapshot.sha256 = sha256;
  writeFileSync(manifestPath, JSON.stringify(manifest));
  await expect(fixture.restoreBackup()).rejects.toThrow('newer than this server');
});

it('restores the other files with skipDamagedFiles', async () => {
  const intactFile = await fixture.addFile('intact');
  await fixture.createBackup();
  rmSync(file.copyPath);
  await fixture.restoreBackup({ skipDamagedFiles: true });
  expect(listFilePaths(fixture.restoreDirectory)).toEqual([
    'database.sqlite',
    'last-restore.json',
    `media/${intactFile.key}`,
  ]);
});

it('fails when a copy is damaged between the check and the restore', async () => {
  fixture.runAtStage('Restoring files', () => writeFileSync(file.copyPath, 'LETTER'));
  await expect(fixture.restoreBackup()).rejects.toThrow('is corrupt');
});
