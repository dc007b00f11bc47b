import { screen } from '@testing-library/react-native';

import {
  createDraftWithAttachments,
  type AttachmentOptions,
} from '../../../server/test/support/attachmentFactories';
import { createUnlockedCapsule, createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { renderApp } from '../support/renderApp';

/** Renders a capsule that its creator has opened. A string input adds a sample of that kind. */
export async function renderOpenedCapsule(
  inputs: (AttachmentOptions['kind'] | AttachmentOptions)[],
) {
  const server = await createAppServer();
  const user = await createUser(server, 'mia');
  const { id, attachmentIds } = await createDraftWithAttachments(
    server,
    user,
    inputs.map((input) => (typeof input === 'string' ? { kind: input } : input)),
  );
  await createUnlockedCapsule(server, user, { id, attachmentIds, note: 'The note' });
  await user.requestOrThrow('POST', `/capsules/${id}/open`);

  const app = await renderApp(server, { user, url: `/capsule/${id}` });
  await screen.findByText('The note');
  return {
    ...app,
    attachmentIds,
    /** Moves the server alone past the lifetime of a signed URL, so the app keeps its old ones. */
    expireUrls: () => server.clock.advance(16 * 60_000),
    fetchStatus: (url: string) => app.runInAct(async () => (await server.fetch(url)).status),
  };
}
