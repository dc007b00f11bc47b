import {
  addAttachment,
  putAttachment,
  type AttachmentOptions,
} from '../support/attachmentFactories.ts';
import { createTestServer, type TestServerOptions } from '../support/createTestServer.ts';
import { createDraft, createUser } from '../support/factories.ts';

/** A server with one user, Mia, and her empty draft. */
export async function createDraftFixture(options?: TestServerOptions) {
  const server = await createTestServer(options);
  const mia = await createUser(server, 'mia');
  const draft = await createDraft(server, mia);
  return {
    server,
    mia,
    draft,
    putToDraft: (attachment?: AttachmentOptions) => putAttachment(mia, draft.id, attachment),
    addToDraft: (attachment?: AttachmentOptions) =>
      addAttachment(server, mia, draft.id, attachment),
  };
}
