import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../server/test/support/factories';
import { FaultInjector } from '../drafts/FaultInjector';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';

/** Opens a blank draft from the Library. `contactHandles` become users and contacts of Mia. */
export async function openCreateScreen(contactHandles: string[] = []) {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  for (const handle of contactHandles) {
    await mia.requestOrThrow('PUT', `/contacts/${(await createUser(server, handle)).id}`);
  }
  const faults = new FaultInjector(server.fetch);
  const services = createDevice(server, { fetch: faults.fetch });
  const app = await renderApp(server, { user: mia, services });
  await pressButton('New capsule');
  await screen.findByLabelText('Title');

  async function listServerCapsules(tab: string) {
    return (await app.runInAct(() => mia.requestOrThrow('GET', `/capsules?tab=${tab}`))).capsules;
  }

  async function attachFile(bytes: Uint8Array) {
    services.documentPicker.queueSelection([{ bytes }]);
    await app.runInAct(() => fireEvent.press(screen.getByRole('button', { name: 'File' })));
  }

  return { server, mia, app, faults, attachFile, listServerCapsules };
}

export async function showRecipientsStep() {
  await enterText('Title', 'Cherries');
  await pressButton('Next');
  await screen.findByText('Who is it for?');
}

export async function showDateStep() {
  await showRecipientsStep();
  await pressButton('Next');
  await screen.findByText('When should it open?');
}
