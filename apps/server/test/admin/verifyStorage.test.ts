import { rmSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { verifyStorage } from '../../src/admin/verifyStorage.ts';
import { DiskMediaStore } from '../../src/media/DiskMediaStore.ts';
import {
  ATTACHMENT_KINDS,
  createDraftWithAttachments,
  putAttachment,
} from '../support/attachmentFactories.ts';
import { createAdminFixture } from './adminFixtures.ts';

let fixture, file;

beforeEach(async () => {
  fixture = await createAdminFixture();
  file = await fixture.addFile('letter');
});

afterEach(() => jest.restoreAllMocks());

async function listFaults() {
  await verifyStorage(fixture.context);
  return fixture.faults;
}

function executeSql(statements: string) {
  new Sqlite(fixture.server.paths.databasePath).exec(statements).close();
}

describe('faults', () => {
  it('reports a missing file', async () => {
    rmSync(file.mediaPath);
    expect(await listFaults()).toEqual([`missing: ${file.key}`]);
  });

  it('reports a corrupt file of the right size', async () => {
    writeFileSync(file.mediaPath, 'LETTER');
    expect(await listFaults()).toEqual([`corrupt: ${file.key}`]);
  });

  it('reports an orphaned file', async () => {
    writeFileSync(`${file.mediaPath}.thumbnail-old`, '');
    expect(await listFaults()).toEqual([`orphaned: ${file.key}.thumbnail-old`]);
  });

  it('reports a violated foreign key', async () => {
    executeSql('PRAGMA foreign_keys = OFF; DELETE FROM capsules');
    expect(await listFaults()).toContain(
      'foreign key: a row of attachments references no row of capsules',
    );
  });

  it('reports a failed integrity check', async () => {
    executeSql("PRAGMA ignore_check_constraints = ON; UPDATE attachments SET meta = 'damaged'");
    expect(await listFaults()).toEqual(['integrity: CHECK constraint failed in attachments']);
  });
});

describe('no fault', () => {
  it('for attachments of every kind', async () => {
    await createDraftWithAttachments(
      fixture.server,
      fixture.mia,
      ATTACHMENT_KINDS.map((kind) => ({ kind })),
    );
    expect(await listFaults()).toEqual([]);
  });

  it('for an upload in progress', async () => {
    await putAttachment(fixture.mia, file.capsuleId);
    expect(await listFaults()).toEqual([]);
  });

  it('for a file that awaits deletion', async () => {
    await fixture.mia.requestOrThrow('DELETE', `/capsules/${file.capsuleId}`);
    expect(await listFaults()).toEqual([]);
  });

  it('for a file that is stored before its row is committed', async () => {
    const { writeFile } = DiskMediaStore.prototype;
    const writeSpy = jest
      .spyOn(DiskMediaStore.prototype, 'writeFile')
      .mockImplementation(async function (...args) {
        await writeFile.apply(this, args);
        await verifyStorage(fixture.context);
      });
    await fixture.addFile('new');
    expect([writeSpy.mock.calls.length, fixture.faults]).toEqual([1, []]);
  });

  it('for a file that is erased after its row was read', async () => {
    const { openReadStream } = DiskMediaStore.prototype;
    jest.spyOn(DiskMediaStore.prototype, 'openReadStream').mockImplementation(async function (key) {
      await fixture.eraseFile(file);
      return openReadStream.call(this, key);
    });
    expect(await listFaults()).toEqual([]);
  });
});
