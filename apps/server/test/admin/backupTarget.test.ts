import { mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBackup } from '../../src/admin/createBackup.ts';
import { DAY_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { createTemporaryDirectory, readDirectory } from '../support/directories.ts';
import { createAdminFixture } from './adminFixtures.ts';

let fixture;

beforeEach(async () => {
  fixture = await createAdminFixture();
  await fixture.addFile('letter');
});

function createBackupOf(dataDirectory: string, backupDirectory: string) {
  return createBackup({ ...fixture.context, dataDirectory }, { backupDirectory });
}

it('accepts a mount point that has lost+found', async () => {
  mkdirSync(join(fixture.backupDirectory, 'lost+found'), { recursive: true });
  expect(await fixture.createBackup()).toMatchObject({ copiedCount: 1 });
});

it('refuses a non-empty directory that is not a backup', async () => {
  mkdirSync(fixture.backupDirectory);
  writeFileSync(join(fixture.backupDirectory, 'thesis.txt'), '');
  await expect(fixture.createBackup()).rejects.toThrow('is not a backup');
  expect(readdirSync(fixture.backupDirectory)).toEqual(['thesis.txt']);
});

it('refuses a backup in a newer format', async () => {
  await fixture.createBackup();
  writeFileSync(join(fixture.backupDirectory, 'capsule-backup.json'), '{"formatVersion":2}');
  await expect(fixture.createBackup()).rejects.toThrow('has format 2');
});

it('refuses the backup of another database', async () => {
  await fixture.createBackup();
  const { dataDirectory } = await createTestServer();
  const backup = createBackupOf(dataDirectory, fixture.backupDirectory);
  await expect(backup).rejects.toThrow('backup of another database');
  await fixture.restoreBackup();
  expect(await fixture.readRestoredFiles()).toEqual(['letter']);
});

describe('relative to the data directory', () => {
  it.each(['.', 'backup', 'media/new/backup'])('refuses the subdirectory %s', async (path) => {
    const backupDirectory = join(fixture.server.dataDirectory, path);
    await expect(fixture.createBackup({ backupDirectory })).rejects.toThrow('must be outside');
  });

  it('refuses a subdirectory behind a symbolic link', async () => {
    const linkPath = join(createTemporaryDirectory(), 'link');
    symlinkSync(fixture.server.dataDirectory, linkPath);
    const backupDirectory = join(linkPath, 'backup');
    await expect(fixture.createBackup({ backupDirectory })).rejects.toThrow('must be outside');
  });

  it('accepts a sibling whose name has the same prefix', async () => {
    await fixture.createBackup();
    await fixture.restoreBackup();
    const { restoreDirectory } = fixture;
    expect(await createBackupOf(restoreDirectory, `${restoreDirectory}-backup`)).toMatchObject({
      copiedCount: 1,
    });
  });
});

describe('after restoring the older of two backups', () => {
  let newerBackupDirectory;

  beforeEach(async () => {
    const { clock } = fixture.server;
    await fixture.createBackup();
    clock.advance(DAY_MS);
    await fixture.addFile('only in the newer backup');
    newerBackupDirectory = createTemporaryDirectory();
    await fixture.createBackup({ backupDirectory: newerBackupDirectory });
    clock.advance(DAY_MS);
    await fixture.restoreBackup();
    clock.advance(DAY_MS);
  });

  it('refuses to overwrite the newer backup', async () => {
    const expectedFiles = readDirectory(newerBackupDirectory);
    const backup = createBackupOf(fixture.restoreDirectory, newerBackupDirectory);
    await expect(backup).rejects.toThrow('restored from an older one');
    expect(readDirectory(newerBackupDirectory)).toEqual(expectedFiles);
  });

  it('updates the restored backup in every later run', async () => {
    await createBackupOf(fixture.restoreDirectory, fixture.backupDirectory);
    fixture.server.clock.advance(DAY_MS);
    const backup = createBackupOf(fixture.restoreDirectory, fixture.backupDirectory);
    expect(await backup).toMatchObject({ copiedCount: 0, prunedCount: 0 });
  });
});
