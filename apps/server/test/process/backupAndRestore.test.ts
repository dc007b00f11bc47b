import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../src/Clock.ts';
import { runAdminCommand } from '../admin/runAdminCommand.ts';
import {
  downloadBytes,
  getAttachment,
  listAttachments,
  putAttachment,
  sendChunk,
} from '../support/attachmentFactories.ts';
import { createTemporaryDirectory } from '../support/directories.ts';
import { createDraft, createSealedCapsule, createUser } from '../support/factories.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { startServerProcess } from './startServerProcess.ts';

async function uploadAttachment(user, capsuleId, options) {
  const { id, path, uploadUrl, bytes } = await putAttachment(user, capsuleId, options);
  await sendChunk(user, uploadUrl, bytes);
  await waitUntil(
    'the upload is finalized',
    async () => (await getAttachment(user, path)).uploadState === 'uploaded',
  );
  return id;
}

async function downloadFiles(server, user, capsuleId) {
  const attachments = await listAttachments(user, capsuleId);
  const urls = attachments.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]).filter(Boolean);
  return Promise.all(urls.map((url) => downloadBytes(server, url)));
}

async function runCommandOrThrow(commandArguments, dataDirectory) {
  const { exitCode, stderr } = await runAdminCommand(commandArguments, {
    DATA_DIRECTORY: dataDirectory,
  });
  if (exitCode !== 0) throw new Error(`${commandArguments[0]} exited with ${exitCode}: ${stderr}`);
}

describe('a sealed capsule, backed up from a live server and restored into an empty directory', () => {
  let restoredServer, recipient, capsulePath, capsuleId, expectedFiles;

  beforeEach(async () => {
    const server = await startServerProcess();
    const mia = await createUser(server, 'mia');
    const sam = await createUser(server, 'sam');
    capsuleId = (await createDraft(server, mia)).id;
    capsulePath = `/capsules/${capsuleId}`;
    const attachmentIds = [
      await uploadAttachment(mia, capsuleId, { kind: 'photo' }),
      await uploadAttachment(mia, capsuleId, { kind: 'video' }),
      await uploadAttachment(mia, capsuleId, { kind: 'audio' }),
      await uploadAttachment(mia, capsuleId, { kind: 'file', bytes: randomBytes(10_000) }),
    ];
    expectedFiles = await downloadFiles(server, mia, capsuleId);
    await createSealedCapsule(server, mia, { id: capsuleId, attachmentIds, recipients: [sam] });

    const backupDirectory = createTemporaryDirectory();
    const dataDirectory = createTemporaryDirectory();
    await runCommandOrThrow(['create-backup', backupDirectory], server.dataDirectory);
    await runCommandOrThrow(['restore-backup', backupDirectory], dataDirectory);
    restoredServer = await startServerProcess({ dataDirectory });
    recipient = restoredServer.createClient(sam.token);
  });

  it('stays sealed before its date', async () => {
    expect((await recipient.get(`${capsulePath}/content`)).errorCode).toBe('forbidden');
  });

  it('opens on its date with identical files', async () => {
    await restoredServer.advanceClock(DAY_MS);
    await waitUntil(
      'the capsule is unlocked',
      async () => (await recipient.get(capsulePath)).body.capsule.status === 'unlocked',
    );
    expect(await downloadFiles(restoredServer, recipient, capsuleId)).toEqual(expectedFiles);
  });
});
