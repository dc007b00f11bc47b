import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitForServer } from '../support/waitForServer';

/** Renders the first step of a new draft. */
export async function renderEditor() {
  const server = await createAppServer();
  const user = await createUser(server, 'mia');
  const app = await renderApp(server, { user, url: '/create' });
  await screen.findByRole('button', { name: 'Photo' });

  async function fetchAttachments() {
    const { capsules } = await user.requestOrThrow('GET', '/capsules?tab=drafts');
    if (capsules.length === 0) return [];
    return (await user.requestOrThrow('GET', `/capsules/${capsules[0].id}/content`)).attachments;
  }

  return {
    ...app,
    server,

    async pickFromLibrary(items: Parameters<typeof app.services.mediaPicker.queueSelection>[0]) {
      app.services.mediaPicker.queueSelection(items);
      await pressButton('Photo');
      await pressButton('Choose from library');
    },

    /** Waits until the server's copy of the draft has exactly these attachments. */
    expectSavedAttachments: (expectedAttachments: object[]) =>
      waitForServer(async () =>
        expect(await app.runInAct(fetchAttachments)).toMatchObject(expectedAttachments),
      ),
  };
}

export function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryAllByLabelText('Dismiss').length).toBe(0));
}

export async function addPlace(label: string) {
  await pressButton('Place');
  await enterText('Place name', label);
  await pressButton(/^(Add|Save) place$/);
  await waitUntilSheetCloses();
}
