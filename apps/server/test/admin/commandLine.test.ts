import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';

import { createTemporaryDirectory } from '../support/directories.ts';
import { createUser } from '../support/factories.ts';
import { createAdminFixture } from './adminFixtures.ts';
import { runAdminCommand } from './runAdminCommand.ts';

let fixture;

beforeEach(async () => {
  fixture = await createAdminFixture();
});

function runCommand(commandArguments: string[], environment = {}) {
  return runAdminCommand(commandArguments, {
    DATA_DIRECTORY: fixture.server.dataDirectory,
    ...environment,
  });
}

it('requires DATA_DIRECTORY', async () => {
  expect(await runAdminCommand(['verify-storage'], {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATA_DIRECTORY'),
  });
});

it('creates no database in a directory that has none', async () => {
  const directory = createTemporaryDirectory();
  const { exitCode } = await runCommand(['list-reports'], { DATA_DIRECTORY: directory });
  expect([exitCode, readdirSync(directory)]).toEqual([1, []]);
});

it('backs up an older database without migrating it', async () => {
  const { database } = fixture.server;
  await sql`DELETE FROM migrations WHERE name >= '0005'`.execute(database);
  const { exitCode } = await runCommand(['create-backup', fixture.backupDirectory]);
  const { rows } = await sql`SELECT name FROM migrations WHERE name >= '0005'`.execute(database);
  expect([exitCode, rows]).toEqual([0, []]);
});

it('resolves a relative directory against the directory where npm was run', async () => {
  const directory = createTemporaryDirectory();
  await runCommand(['create-backup', 'my backup'], { INIT_CWD: directory });
  expect(readdirSync(join(directory, 'my backup'))).toContain('capsule-backup.json');
});

it('shows progress', async () => {
  await fixture.addFile('letter');
  expect(await runCommand(['verify-storage'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Checking files: 1 of 1'),
  });
});

it.each([
  ['verify-storage', () => []],
  ['create-backup', () => [fixture.backupDirectory]],
])('%s exits with 1 and names a missing file', async (command, getArguments) => {
  const { mediaPath, key } = await fixture.addFile('letter');
  rmSync(mediaPath);
  expect(await runCommand([command, ...getArguments()])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(key),
  });
});

it('lists a report with its control characters escaped', async () => {
  const sam = await createUser(fixture.server, 'sam');
  const report = { id: randomUUID(), userId: sam.id, reason: 'spam', details: 'One\nTwo\u001b[2J' };
  await fixture.mia.requestOrThrow('POST', '/reports', report);
  expect((await runCommand(['list-reports'])).stdout).toBe(
    '2027-01-10T12:00:00.000Z @sam reported by @mia: spam\n  > One\n  > Two\\u001b[2J\n',
  );
});

it('revokes the sessions of a suspended user on the running server', async () => {
  await runCommand(['suspend-user', '@Mia']);
  expect((await fixture.mia.get('/me')).errorCode).toBe('unauthorized');
});

it('exits with 1 for an unknown handle', async () => {
  expect(await runCommand(['suspend-user', 'nobody'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No user has the handle nobody'),
  });
});
