import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createSealedCapsule,
  createUnlockedCapsule,
  type CapsuleOptions,
} from '../../../server/test/support/factories';
import { pressControl } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, findRow, HOUR_MS } from './librarySupport';

async function createOpenedCapsule(server, user, options?: CapsuleOptions) {
  const capsule = await createUnlockedCapsule(server, user, options);
  await user.requestOrThrow('POST', `/capsules/${capsule.id}/open`);
  return capsule;
}

it.each([
  ['Opened', 'Nothing opened yet'],
  ['Saved', 'Nothing saved yet'],
])('explains an empty %s tab', async (tabName, expectedTitle) => {
  const { server, mia } = await createLibraryFixture();
  await createSealedCapsule(server, mia);
  await renderApp(server, { user: mia });

  await pressControl('tab', tabName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('marks the Opened tab while a capsule is ready to open', async () => {
  const { server, mia } = await createLibraryFixture();
  await createUnlockedCapsule(server, mia);

  await renderApp(server, { user: mia });

  expect(await screen.findByHintText('A capsule is ready to open')).toHaveAccessibleName('Opened');
});

it('shows no excerpt of a capsule that this user has not opened', async () => {
  const { server, mia } = await createLibraryFixture();
  await createUnlockedCapsule(server, mia, { title: 'Band', note: 'A secret' });
  await renderApp(server, { user: mia });

  await pressControl('tab', 'Opened');

  expect(await findRow('Band')).not.toHaveTextContent(/A secret/);
});

it('names the members who have already opened a ready capsule', async () => {
  const { server, mia, sam } = await createLibraryFixture();
  await createOpenedCapsule(server, sam, { recipients: [mia] });
  await renderApp(server, { user: mia });

  await pressControl('tab', 'Opened');

  expect(await screen.findByText('From Sam · Sam opened it')).toBeOnTheScreen();
});

it('shows the excerpt of an opened capsule that has no cover', async () => {
  const { server, mia } = await createLibraryFixture();
  await createOpenedCapsule(server, mia, { note: 'How did\nit go?' });
  await renderApp(server, { user: mia });

  await pressControl('tab', 'Opened');

  expect(await screen.findByText('“How did it go?”')).toBeOnTheScreen();
});

it('groups opened capsules under the month of their unlock', async () => {
  const { server, mia } = await createLibraryFixture();
  await createOpenedCapsule(server, mia, { unlockAt: '2027-01-15T12:00:00.000Z' });
  await createOpenedCapsule(server, mia, { unlockAt: '2027-01-16T12:00:00.000Z' });
  await createOpenedCapsule(server, mia, { unlockAt: '2027-03-15T12:00:00.000Z' });
  await renderApp(server, { user: mia });

  await pressControl('tab', 'Opened');

  const headings = await screen.findAllByRole('heading', { name: /2027$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['March 2027', 'January 2027']);
});

it('lists only starred capsules in Saved', async () => {
  const { server, mia } = await createLibraryFixture();
  const { id } = await createOpenedCapsule(server, mia, { title: 'Starred' });
  await createOpenedCapsule(server, mia, { title: 'Other' });
  await mia.requestOrThrow('PUT', `/members/${id}/saved`, { saved: true });
  await renderApp(server, { user: mia });

  await pressControl('tab', 'Saved');

  await findRow('Starred');
  expect(screen.queryByText('Other')).toBeNull();
});

describe('a cover that fails to load', () => {
  function getCoverUrl() {
    return screen.getByTestId('cover-image').props.source[0].uri;
  }

  function failCover() {
    fireEvent(screen.getByTestId('cover-image'), 'error', { nativeEvent: { error: 'Status 403' } });
  }

  /** Every response gives the capsule a cover whose URL counts the requests for its detail. */
  async function renderCapsuleWithCover() {
    const { server, mia } = await createLibraryFixture();
    const { id } = await createOpenedCapsule(server, mia);
    let detailRequestCount = 0;
    async function fetchWithCover(url: string, init: RequestInit) {
      const response = await server.fetch(url, init);
      if (!url.includes('/capsules')) return response;
      if (url.endsWith(id)) detailRequestCount += 1;
      const cover = { attachmentId: 'photo', thumbnailUrl: `http://media/${detailRequestCount}` };
      const text = (await response.text()).replace(
        '"cover":null',
        `"cover":${JSON.stringify(cover)}`,
      );
      return new Response(text, { headers: response.headers });
    }
    const services = createDevice(server, { fetch: fetchWithCover });
    const app = await renderApp(server, { user: mia, services });
    await pressControl('tab', 'Opened');
    await screen.findByTestId('cover-image');
    await app.skipTime(HOUR_MS);
    return app;
  }

  it('gets a new link', async () => {
    await renderCapsuleWithCover();

    failCover();

    await waitFor(() => expect(getCoverUrl()).toBe('http://media/1'));
  });

  it('is not renewed again when the new link fails too', async () => {
    const app = await renderCapsuleWithCover();
    failCover();
    await waitFor(() => expect(getCoverUrl()).toBe('http://media/1'));

    failCover();
    await app.advanceTimers(1000);

    expect(getCoverUrl()).toBe('http://media/1');
  });
});
