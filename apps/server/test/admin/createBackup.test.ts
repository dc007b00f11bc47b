import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { BackupFileStore } from '../../src/admin/BackupFileStore.ts';
import { LEASE_TTL_MS } from '../../src/admin/RetentionLease.ts';
import { addAttachment } from '../support/attachmentFactories.ts';
import { readDirectory } from '../support/directories.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { createAdminFixture } from './adminFixtures.ts';

let fixture;

beforeEach(async () => {
  fixture = await createAdminFixture();
});

afterEach(() => jest.restoreAllMocks());

async function restoreAndReadFiles() {
  await fixture.restoreBackup();
  return fixture.readRestoredFiles();
}

/** Runs `action` after the snapshot, before each file is copied. */
function runBeforeEachCopy(action) {
  const { writeFile } = BackupFileStore.prototype;
  jest.spyOn(BackupFileStore.prototype, 'writeFile').mockImplementation(async function (...args) {
    await action();
    return writeFile.apply(this, args);
  });
}

describe('later runs', () => {
  it('copy only the new files', async () => {
    await fixture.addFile('first');
    await fixture.createBackup();
    await fixture.addFile('second');
    expect(await fixture.createBackup()).toMatchObject({ copiedCount: 1 });
  });

  it('keep the files of earlier runs', async () => {
    await fixture.addFile('first');
    await fixture.createBackup();
    await fixture.addFile('second');
    await fixture.createBackup();
    expect(await restoreAndReadFiles()).toEqual(['first', 'second']);
  });

  it('copy new content under a reused storage key', async () => {
    const { mia, server } = fixture;
    const { capsuleId, attachmentId: id } = await fixture.addFile('old');
    await fixture.createBackup();
    await mia.requestOrThrow('DELETE', `/capsules/${capsuleId}/attachments/${id}`);
    await addAttachment(server, mia, capsuleId, { id, kind: 'file', bytes: Buffer.from('new') });
    await fixture.createBackup();
    expect(await restoreAndReadFiles()).toEqual(['new']);
  });

  it('keep no bytes of an erased capsule', async () => {
    const file = await fixture.addFile('erased content');
    await fixture.createBackup();
    await fixture.eraseFile(file);
    await fixture.createBackup();
    const allBytes = Buffer.concat(Object.values(readDirectory(fixture.backupDirectory)));
    expect(String(allBytes)).not.toMatch(new RegExp(`erased content|${file.capsuleId}`));
  });

  it('keep a copy that another attachment shares', async () => {
    const file = await fixture.addFile('shared');
    await fixture.addFile('shared');
    await fixture.createBackup();
    await fixture.eraseFile(file);
    await fixture.createBackup();
    expect(await restoreAndReadFiles()).toEqual(['shared']);
  });

  it('prune nothing that a backup did not write', async () => {
    await fixture.createBackup();
    const paths = ['notes.txt', 'files/notes.txt', 'snapshots/manual.sqlite'].map((path) =>
      join(fixture.backupDirectory, path),
    );
    for (const path of paths) writeFileSync(path, '');
    await fixture.createBackup();
    expect(paths.filter(existsSync)).toEqual(paths);
  });

  it('replace a corrupt copy with verifyCopies', async () => {
    const { copyPath } = await fixture.addFile('good');
    await fixture.createBackup();
    writeFileSync(copyPath, 'g00d');
    await fixture.createBackup({ verifyCopies: true });
    expect(readFileSync(copyPath, 'utf8')).toBe('good');
  });

  it('report a corrupt copy with verifyCopies', async () => {
    const { copyPath, key } = await fixture.addFile('good');
    await fixture.createBackup();
    writeFileSync(copyPath, 'g00d');
    await fixture.createBackup({ verifyCopies: true });
    expect(fixture.faults).toEqual([`Copying again, corrupt in the backup: ${key}`]);
  });
});

describe('on a running server', () => {
  it('keeps a file that is erased after the snapshot', async () => {
    const file = await fixture.addFile('erased meanwhile');
    runBeforeEachCopy(() => fixture.eraseFile(file));
    await fixture.createBackup();
    expect(await restoreAndReadFiles()).toEqual(['erased meanwhile']);
  });

  it('keeps files for a run that is longer than one lease', async () => {
    const files = [await fixture.addFile('a'), await fixture.addFile('b')];
    runBeforeEachCopy(async () => {
      fixture.server.clock.advance(0.75 * LEASE_TTL_MS);
      for (const { capsuleId } of files) await fixture.mia.delete(`/capsules/${capsuleId}`);
      await fixture.server.runJobs();
    });
    await fixture.createBackup();
    expect(await restoreAndReadFiles()).toEqual(['a', 'b']);
  });

  it('fails when the lease expires during the run', async () => {
    await fixture.addFile('slow');
    runBeforeEachCopy(() => fixture.server.clock.advance(LEASE_TTL_MS));
    await expect(fixture.createBackup()).rejects.toThrow('lease expired');
  });

  it('lets the server delete files again afterwards', async () => {
    const file = await fixture.addFile('erased later');
    await fixture.createBackup();
    await fixture.eraseFile(file);
    expect(existsSync(file.mediaPath)).toBe(false);
  });

  it("waits for the server's write lock", async () => {
    await fixture.addFile('locked');
    const writer = new Sqlite(fixture.server.paths.databasePath).exec('BEGIN IMMEDIATE');
    const backup = fixture.createBackup();
    await waitUntil('the manifest exists', () =>
      existsSync(join(fixture.backupDirectory, 'capsule-backup.json')),
    );
    writer.close();
    expect(await backup).toMatchObject({ copiedCount: 1 });
  });

  it('refuses a second run while one is in progress', async () => {
    await fixture.addFile('first');
    runBeforeEachCopy(() => expect(fixture.createBackup()).rejects.toThrow('Another run'));
    expect(await fixture.createBackup()).toMatchObject({ copiedCount: 1 });
  });
});

describe.each([
  ['missing', (path) => rmSync(path)],
  ['corrupt', (path) => writeFileSync(path, 'DAMAGED')],
  [
    'unreadable',
    (path) => {
      rmSync(path);
      mkdirSync(path);
    },
  ],
])('a source file that is %s', (damage, damageFile) => {
  it('is reported', async () => {
    const { mediaPath, key } = await fixture.addFile('damaged');
    damageFile(mediaPath);
    await fixture.createBackup();
    expect(fixture.faults).toEqual([`Not backed up, ${damage} on the server: ${key}`]);
  });

  it('does not stop the other files', async () => {
    const files = [await fixture.addFile('a'), await fixture.addFile('b')];
    files.sort((first, second) => first.attachmentId.localeCompare(second.attachmentId));
    damageFile(files[0].mediaPath);
    await fixture.createBackup();
    expect(files.map(({ copyPath }) => existsSync(copyPath))).toEqual([false, true]);
  });

  it('does not replace the intact copy', async () => {
    const { mediaPath } = await fixture.addFile('damaged');
    await fixture.createBackup();
    damageFile(mediaPath);
    await fixture.createBackup({ verifyCopies: true });
    expect(await restoreAndReadFiles()).toEqual(['damaged']);
  });
});

it('leaves the previous backup restorable when the backup disk is full', async () => {
  await fixture.addFile('previous');
  await fixture.createBackup();
  await fixture.addFile('new');
  runBeforeEachCopy(() => Promise.reject(new Error('ENOSPC')));
  await expect(fixture.createBackup()).rejects.toThrow('ENOSPC');
  expect(await restoreAndReadFiles()).toEqual(['previous']);
});
