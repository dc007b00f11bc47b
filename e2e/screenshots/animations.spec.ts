import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import { createPhotos } from '../../dev/demo/attachments.ts';
import { DAY_MS } from '../../dev/durations.ts';
import { getButton, getSealButton } from '../support/appActions.ts';
import { SCREENSHOT_DIRECTORY } from '../support/captureState.ts';
import { expect } from '../support/fixtures.ts';
import { test } from './detail.fixtures.ts';

const OUTPUT_DIRECTORY = join(SCREENSHOT_DIRECTORY, '../animations');
const FRAME_COUNT = 18;
const FRAMES_PER_ROW = 6;
const FRAME_CLIP = { x: 0, y: 80, width: 390, height: 560 };

/** Calls `startAnimation` with the page's clock paused, and writes a grid of the next frames. */
async function captureFrames(
  page: Page,
  { name, intervalMs }: { name: string; intervalMs: number },
  startAnimation: () => Promise<void>,
) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await startAnimation();

  const frames = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    frames.push(await page.screenshot({ clip: FRAME_CLIP, scale: 'css' }));
    await page.clock.runFor(intervalMs);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(frames, { join: { across: FRAMES_PER_ROW, shim: 4 } }).toFile(
    join(OUTPUT_DIRECTORY, `${name}.png`),
  );
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  const suffix = reducedMotion === 'reduce' ? '-reduced-motion' : '';

  test.describe(`reducedMotion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });
    test.beforeEach(({ page }) => page.clock.install());

    test('sealing', async ({ server, phone, page }) => {
      const mia = await server.createUser('mia');
      const attachments = await createPhotos(['lake', 'blue']);
      const { title } = await server.createCapsule({
        creator: mia,
        status: 'draft',
        unlocksInMs: 30 * DAY_MS,
        attachments,
      });
      await phone.launch({ user: mia });
      await page.getByText(title).click();
      await page.getByRole('button', { name: 'Next' }).click();
      await page.getByText('Who is it for?').waitFor();
      await page.getByRole('button', { name: 'Next' }).click();
      await expect(getSealButton(page)).toBeEnabled();

      await captureFrames(page, { name: `sealing${suffix}`, intervalMs: 100 }, () =>
        getSealButton(page).click(),
      );
    });

    test('opening', async ({ server, phone, page }) => {
      const mia = await server.createUser('mia');
      const attachments = await createPhotos(['lake', 'blue']);
      const { id } = await server.createCapsule({ creator: mia, status: 'unlocked', attachments });
      await phone.launch({ user: mia, path: `/capsule/${id}` });
      await expect(getButton(page, 'Open capsule')).toBeEnabled();

      await captureFrames(page, { name: `opening${suffix}`, intervalMs: 100 }, () =>
        getButton(page, 'Open capsule').click(),
      );
    });

    test('member arrival', async ({ page, members, showCapsule, connectMember }) => {
      const capsuleId = await showCapsule(members.mia, { status: 'unlocked' });
      await expect(page.getByLabel('Sam, not yet')).toBeVisible();

      await captureFrames(page, { name: `arrival${suffix}`, intervalMs: 30 }, async () => {
        await connectMember(members.sam, capsuleId);
        await expect(page.getByLabel('Sam, here')).toBeVisible();
      });
    });
  });
}
