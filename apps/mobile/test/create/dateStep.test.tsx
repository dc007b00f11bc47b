import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../server/src/Clock';
import { pressButton } from '../support/interactions';
import { openCreateScreen, showDateStep } from './createFlow';

async function pickTime(timeMs: number) {
  await pressButton(/^Time,/);
  fireEvent(screen.getByLabelText('time picker'), 'confirm', new Date(timeMs));
}

function getSealButton() {
  return screen.getByRole('button', { name: /^Seal/ });
}

describe('the date step', () => {
  it('suggests one year', async () => {
    await openCreateScreen();

    await showDateStep();

    expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
  });

  it.each([
    [30 * MINUTE_MS, 'Choose a time at least 1 hour ahead'],
    [26 * 365 * DAY_MS, 'Choose a date within 25 years'],
  ])('disables Seal for a time %d ms ahead', async (delayMs, expectedMessage) => {
    await openCreateScreen();
    await showDateStep();

    await pickTime(Date.now() + delayMs);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSealButton()).toBeDisabled();
  });

  it('disables Seal when a valid time comes within the hour', async () => {
    const { app } = await openCreateScreen();
    await showDateStep();
    await pickTime(Date.now() + HOUR_MS + 5 * MINUTE_MS);

    await app.skipTime(6 * MINUTE_MS);

    expect(getSealButton()).toBeDisabled();
  });

  it('validates against the server’s clock', async () => {
    const { server } = await openCreateScreen();
    server.clock.advance(DAY_MS);
    await showDateStep();

    await pickTime(Date.now() + 2 * HOUR_MS);

    expect(await screen.findByText('Choose a time at least 1 hour ahead')).toBeOnTheScreen();
  });

  it('disables Seal while offline', async () => {
    const { app } = await openCreateScreen();
    await showDateStep();

    await app.setOnline(false);

    expect(screen.getByText(/Connect to seal it/)).toBeOnTheScreen();
    expect(getSealButton()).toBeDisabled();
  });

  it('disables Seal when the title was skipped', async () => {
    await openCreateScreen();

    await pressButton(/^Recipients/);
    await pressButton('Next');

    expect(screen.getByText('Give your capsule a title.')).toBeOnTheScreen();
    expect(getSealButton()).toBeDisabled();
  });

  it('keeps the draft in the Library', async () => {
    const { app } = await openCreateScreen();
    await showDateStep();

    await pressButton('Keep as draft');

    expect(await screen.findByRole('button', { name: /Cherries/ })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});
