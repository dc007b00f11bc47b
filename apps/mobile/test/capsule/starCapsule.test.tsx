import { screen, waitFor } from '@testing-library/react-native';

import { listTitles } from '../../../server/test/support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { TITLE } from './createMembers';
import { delayIndefinitely, failRequest, renderCapsule } from './renderCapsule';

describe('acceptance check 11: save', () => {
  it('stores the star on the server', async () => {
    const { sam } = await renderCapsule({ status: 'opened' });

    await pressButton('Save capsule');

    await waitFor(async () => expect(await listTitles(sam, 'tab=saved')).toEqual([TITLE]));
  });

  it('removes the star on a second press', async () => {
    const { sam } = await renderCapsule({ status: 'opened' });
    await pressButton('Save capsule');
    await waitFor(async () => expect(await listTitles(sam, 'tab=saved')).toEqual([TITLE]));

    await pressButton('Remove from Saved');

    await waitFor(async () => expect(await listTitles(sam, 'tab=saved')).toEqual([]));
  });

  it('lists the capsule in the Saved tab', async () => {
    await renderCapsule({ status: 'opened' });

    await pressButton('Save capsule');
    await pressButton('Back');
    await pressControl('tab', 'Saved');

    expect(await screen.findByRole('button', { name: new RegExp(TITLE) })).toBeOnTheScreen();
  });
});

describe('a star without a connection', () => {
  it('shows at once', async () => {
    const { app } = await renderCapsule({ status: 'opened' });
    await app.setOnline(false);

    await pressButton('Save capsule');

    expect(await screen.findByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
  });

  it('is sent after a restart, once the connection returns', async () => {
    const { app, sam } = await renderCapsule({ status: 'opened' });
    await app.setOnline(false);
    await pressButton('Save capsule');
    await app.restart();

    await app.setOnline(true);

    await waitFor(async () => expect(await listTitles(sam, 'tab=saved')).toEqual([TITLE]));
  });

  it('is sent again after a restart that interrupted its request', async () => {
    const { app, sam, interceptors } = await renderCapsule({ status: 'opened' });
    interceptors.set(/\/saved$/, delayIndefinitely);
    await pressButton('Save capsule');
    await app.advanceTimers(100);
    interceptors.clear();

    await app.restart();

    await waitFor(async () => expect(await listTitles(sam, 'tab=saved')).toEqual([TITLE]));
  });

  it('survives a refetch while its request keeps failing', async () => {
    const { app, interceptors } = await renderCapsule({ status: 'opened' });
    interceptors.set(/\/saved$/, failRequest);
    await pressButton('Save capsule');

    await app.setAppState('background');
    await app.setAppState('active');
    await app.advanceTimers(5000);

    expect(screen.getByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
  });
});
