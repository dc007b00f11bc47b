import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { openDatabase } from '../../src/database/openDatabase.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { buildCapsuleBody, createUser, listTitles } from '../support/factories.ts';

async function createServerWithUser(options) {
  const server = await createTestServer(options);
  const mia = await createUser(server, 'mia');
  const saveDraft = (fields) => mia.post('/capsules', buildCapsuleBody(server, fields));
  return { server, mia, saveDraft };
}

function lockDatabase(server) {
  return new Sqlite(server.paths.databasePath).exec('BEGIN IMMEDIATE');
}

describe('a lock held by another connection', () => {
  it('fails a write with 503 after the timeout', async () => {
    const { server, saveDraft } = await createServerWithUser({ lockTimeoutMs: 50 });
    const lockHolder = lockDatabase(server);
    const { errorCode } = await saveDraft();
    lockHolder.close();
    expect(errorCode).toBe('database_timeout');
  });

  it('does not block a read behind a waiting write', async () => {
    const { server, mia, saveDraft } = await createServerWithUser();
    const lockHolder = lockDatabase(server);
    const pendingWrite = saveDraft();
    const readResponse = await mia.get('/contacts');
    lockHolder.close();
    expect([readResponse.status, (await pendingWrite).status]).toEqual([200, 200]);
  });
});

describe('a full database', () => {
  const LONG_NOTE = '🍒'.repeat(5000);
  let server, mia, saveDraft;

  function setMaxPageCount(pageCount) {
    return sql`PRAGMA max_page_count = ${sql.lit(pageCount)}`.execute(server.database);
  }

  beforeEach(async () => {
    ({ server, mia, saveDraft } = await createServerWithUser());
    await setMaxPageCount(1);
  });

  it('responds 507', async () => {
    expect((await saveDraft({ note: LONG_NOTE })).errorCode).toBe('storage_full');
  });

  it('stores only the writes made after space is freed', async () => {
    await saveDraft({ title: 'Refused', note: LONG_NOTE });
    await setMaxPageCount(1_000_000);
    await saveDraft({ title: 'Accepted', note: LONG_NOTE });
    expect(await listTitles(mia, 'tab=drafts')).toEqual(['Accepted']);
  });
});

it('hides an open transaction from other queries', async () => {
  const { database } = await createTestServer();
  const transaction = await database.startTransaction().execute();
  await transaction.insertInto('retiredHandles').values({ handle: 'mia' }).execute();
  const pendingRead = database.selectFrom('retiredHandles').selectAll().execute();
  await new Promise(setImmediate);
  await transaction.rollback().execute();
  expect(await pendingRead).toEqual([]);
});

it('refuses a database that is newer than the server', async () => {
  const { database, paths } = await createTestServer();
  await sql`INSERT INTO migrations VALUES ('9999_future', '2040-01-01')`.execute(database);
  await expect(openDatabase(paths.databasePath)).rejects.toThrow('newer than this server');
});
