import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../../server/src/Clock';
import { dropRequest } from '../drafts/FaultInjector';
import { pressButton, pressControl } from '../support/interactions';
import type { TestApp } from '../support/renderApp';
import { waitForServer } from '../support/waitForServer';
import { openCreateScreen, showDateStep } from './createFlow';

const SEAL_REQUEST = /\/seal$/;

async function sealUntilTomorrow() {
  await showDateStep();
  await pressControl('radio', 'Tomorrow');
  await pressButton(/^Seal until/);
}

function waitForCapsuleScreen(app: TestApp) {
  return waitForServer(() => expect(app.getPathname()).toMatch(/^\/capsule\//));
}

/** The first of the file's two chunks has arrived, and the second is in flight. */
async function startSealWithUpload() {
  const context = await openCreateScreen();
  const hold = context.faults.holdRequest(/^PATCH/, 1);
  await context.attachFile(new Uint8Array(2 * 1024 * 1024));
  await sealUntilTomorrow();
  await waitForServer(() => expect(hold.isReached).toBe(true));
  return { ...context, hold };
}

describe('sealing', () => {
  it('ends on the screen of a capsule that opens in about 24 hours', async () => {
    const { app, listServerCapsules } = await openCreateScreen();

    await sealUntilTomorrow();
    await waitForCapsuleScreen(app);

    const [{ unlockAt }] = await listServerCapsules('waiting');
    expect(Math.abs(Date.parse(unlockAt) - Date.now() - DAY_MS)).toBeLessThan(10 * MINUTE_MS);
  });

  it('shows the upload’s progress in bytes', async () => {
    await startSealWithUpload();

    expect(screen.getByText('Uploading 1 of 1 · 1 MB of 2 MB')).toBeOnTheScreen();
  });

  it('finishes by itself after the connection returns', async () => {
    const { app } = await startSealWithUpload();
    await app.setOnline(false);
    await screen.findByText(/Waiting for a connection/);

    await app.setOnline(true);

    await waitForCapsuleScreen(app);
  });

  it('keeps the draft when the user stops', async () => {
    const { app, hold, listServerCapsules } = await startSealWithUpload();

    await pressButton('Stop and keep as draft');
    hold.release();
    await app.advanceTimers(10_000);

    expect(app.getPathname()).toBe('/');
    expect(await listServerCapsules('drafts')).toHaveLength(1);
  });

  it('asks for a new time when the date came too close during the upload', async () => {
    const { server, hold } = await startSealWithUpload();

    server.clock.advance(DAY_MS - 30 * MINUTE_MS);
    hold.release();

    expect(await waitForServer(() => screen.getByText(/now too soon/))).toBeOnTheScreen();
  });

  it('succeeds on a retry after a failure', async () => {
    const { app, faults } = await openCreateScreen();
    faults.injectOnce(SEAL_REQUEST, dropRequest);
    await sealUntilTomorrow();

    await pressButton('Try again');

    await waitForCapsuleScreen(app);
  });

  it('moves on by itself when a seal with a lost response is confirmed', async () => {
    const { app, faults } = await openCreateScreen();
    faults.disconnectAfter(SEAL_REQUEST);
    await sealUntilTomorrow();
    await screen.findByText('Lost the connection');

    faults.clearFaults();

    await waitForCapsuleScreen(app);
  });
});
