import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { createBackup } from '../../src/admin/createBackup.ts';
import { restoreBackup } from '../../src/admin/restoreBackup.ts';
import {
  createDraftWithAttachments,
  downloadBytes,
  listAttachments,
} from '../support/attachmentFactories.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { createTemporaryDirectory } from '../support/directories.ts';
import { createUser } from '../support/factories.ts';

/** A running server, on which Mia keeps text files in drafts, and the commands that operate on it. */
export async function createAdminFixture() {
  const server = await createTestServer();
  const mia = await createUser(server, 'mia');
  const backupDirectory = join(createTemporaryDirectory(), 'backup');
  const restoreDirectory = join(createTemporaryDirectory(), 'data');
  const faults: string[] = [];
  const reporter = { reportProgress: jest.fn(), reportFault: (message) => faults.push(message) };
  const context = { dataDirectory: server.dataDirectory, clock: server.clock, reporter };

  return {
    server,
    mia,
    backupDirectory,
    restoreDirectory,
    faults,
    context,

    /** Creates a draft with one file. */
    async addFile(text: string) {
      const attachment = { kind: 'file', bytes: Buffer.from(text) };
      const { id, attachmentIds } = await createDraftWithAttachments(server, mia, [attachment]);
      const key = `capsules/${id}/${attachmentIds[0]}`;
      const sha256 = createHash('sha256').update(text).digest('hex');
      return {
        key,
        capsuleId: id,
        attachmentId: attachmentIds[0],
        mediaPath: join(server.paths.mediaDirectory, key),
        copyPath: join(backupDirectory, 'files', sha256.slice(0, 2), sha256),
      };
    },

    async eraseFile({ capsuleId }) {
      await mia.requestOrThrow('DELETE', `/capsules/${capsuleId}`);
      await server.runJobs();
    },

    /** Calls `action` when a command first reports the progress of `stage`. */
    runAtStage(stage: string, action: () => void) {
      reporter.reportProgress.mockImplementation((reportedStage) => {
        if (reportedStage !== stage) return;
        reporter.reportProgress.mockReset();
        action();
      });
    },

    createBackup: (options = {}) => createBackup(context, { backupDirectory, ...options }),

    restoreBackup: (options = {}) =>
      restoreBackup(
        { ...context, dataDirectory: restoreDirectory },
        { backupDirectory, ...options },
      ),

    /** Starts a server on the restored data, and downloads the files of Mia's drafts from it. */
    async readRestoredFiles() {
      const restoredServer = await createTestServer({ dataDirectory: restoreDirectory });
      const client = restoredServer.createClient(mia.token);
      const texts = [];
      for (const { id } of (await client.requestOrThrow('GET', '/capsules?tab=drafts')).capsules) {
        const [{ url }] = await listAttachments(client, id);
        texts.push(String(await downloadBytes(restoredServer, url)));
      }
      return texts.sort();
    },
  };
}
