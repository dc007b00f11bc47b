import { openDatabase } from '../../src/database/openDatabase.ts';
import { getDataPaths } from '../../src/dataPaths.ts';
import { listFilePaths } from '../support/directories.ts';
import { createAdminFixture } from './adminFixtures.ts';
import { runAdminCommand } from './runAdminCommand.ts';

let fixture;

beforeEach(async () => {
  fixture = await createAdminFixture();
});

async function runUntilKilled(command: string, dataDirectory: string, operation: RegExp) {
  const environment = { DATA_DIRECTORY: dataDirectory, KILL_BEFORE: operation.source };
  const { signal, stderr } = await runAdminCommand([command, fixture.backupDirectory], environment);
  if (signal !== 'SIGKILL') throw new Error(`${command} never reached ${operation}: ${stderr}`);
}

function killBackup(operation: RegExp) {
  return runUntilKilled('create-backup', fixture.server.dataDirectory, operation);
}

describe('SIGKILL during a later backup', () => {
  beforeEach(async () => {
    const file = await fixture.addFile('previous');
    await fixture.createBackup();
    await fixture.eraseFile(file);
    await fixture.addFile('new');
  });

  it.each([
    ['the snapshot', /^rename .*\.sqlite$/, 'previous'],
    ['a copy', /^rename .*\/files\//, 'previous'],
    ['the commit', /^rename .*\.json$/, 'previous'],
    ['the pruning of snapshots', /^rm .*\.sqlite$/, 'new'],
    ['the pruning of files', /^rm .*\/[\da-f]{64}$/, 'new'],
  ])('in %s leaves a restorable backup', async (_, operation, expectedText) => {
    await killBackup(operation);
    await fixture.restoreBackup();
    expect(await fixture.readRestoredFiles()).toEqual([expectedText]);
  });

  it.each([
    ['the snapshot', /^rename .*\.sqlite$/],
    ['a copy', /^rename .*\/files\//],
  ])('in %s leaves no stale file after the next run', async (_, operation) => {
    await killBackup(operation);
    await fixture.createBackup();
    expect(listFilePaths(fixture.backupDirectory)).toEqual([
      'capsule-backup.json',
      'capsule-backup.lock',
      expect.stringMatching(/^files\/..\/[\da-f]{64}$/),
      expect.stringMatching(/^snapshots\/[\da-f]{64}\.sqlite$/),
    ]);
  });
});

describe('SIGKILL during the first backup', () => {
  beforeEach(() => fixture.addFile('first'));

  it('leaves a directory that a restore refuses', async () => {
    await killBackup(/^rename .*\/files\//);
    await expect(fixture.restoreBackup()).rejects.toThrow('has completed yet');
  });

  it('leaves a directory that the next run accepts, even without a manifest', async () => {
    await killBackup(/^rename .*\.json$/);
    expect(await fixture.createBackup()).toMatchObject({ copiedCount: 1 });
  });
});

describe.each([
  ['a file', /^rename .*\/media\//],
  ['the database', /^rename .*database\.sqlite$/],
])('SIGKILL during the restore of %s', (_, operation) => {
  beforeEach(async () => {
    await fixture.addFile('letter');
    await fixture.createBackup();
    await runUntilKilled('restore-backup', fixture.restoreDirectory, operation);
  });

  it('leaves a directory that the server cannot open', async () => {
    const { databasePath } = getDataPaths(fixture.restoreDirectory);
    await expect(openDatabase(databasePath)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  });

  it('is completed by the next restore', async () => {
    await fixture.restoreBackup();
    expect(await fixture.readRestoredFiles()).toEqual(['letter']);
  });
});
