import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { DAY_MS } from './createMembers';
import { renderCapsule } from './renderCapsule';

describe('acceptance check 6: cancel', () => {
  it('shows the creator that the capsule is cancelled', async () => {
    await renderCapsule({ status: 'sealed', viewer: 'mia' });

    await pressButton('Cancel capsule');
    await pressButton('Yes, cancel capsule');

    expect(await screen.findByText('Cancelled by creator')).toBeOnTheScreen();
  });

  it('shows the cancellation to a recipient who is viewing the capsule', async () => {
    const { app, mia, apiPath } = await renderCapsule({ status: 'sealed' });

    await app.runInAct(() => mia.post(`${apiPath}/cancel`));

    expect(await screen.findByText('Cancelled by creator')).toBeOnTheScreen();
  });

  it('keeps the capsule sealed when the creator declines', async () => {
    const { mia, apiPath } = await renderCapsule({ status: 'sealed', viewer: 'mia' });

    await pressButton('Cancel capsule');
    await pressButton('Keep it sealed');

    expect((await mia.get(apiPath)).body.capsule.status).toBe('sealed');
  });

  it('explains a cancellation that fails offline', async () => {
    const { app } = await renderCapsule({ status: 'sealed', viewer: 'mia' });
    await app.setOnline(false);

    await pressButton('Cancel capsule');
    await pressButton('Yes, cancel capsule');

    expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
  });

  it('offers no cancel control to a recipient', async () => {
    await renderCapsule({ status: 'sealed' });

    expect(screen.queryByRole('button', { name: 'Cancel capsule' })).toBeNull();
  });

  it('returns from a cancelled capsule to the Library', async () => {
    const { app } = await renderCapsule({ status: 'cancelled' });

    await pressButton('Back to Library');

    expect(app.getPathname()).toBe('/');
  });
});

describe('acceptance check 7: no cancel after unlock', () => {
  it.each(['unlocked', 'opened'] as const)('offers no cancel control once %s', async (status) => {
    await renderCapsule({ status, viewer: 'mia' });

    expect(screen.queryByRole('button', { name: 'Cancel capsule' })).toBeNull();
  });

  it('removes the cancel control when the countdown ends offline', async () => {
    const { app } = await renderCapsule({ status: 'sealed', viewer: 'mia' });
    await app.setOnline(false);

    await app.skipTime(DAY_MS);

    expect(screen.queryByRole('button', { name: 'Cancel capsule' })).toBeNull();
  });
});
