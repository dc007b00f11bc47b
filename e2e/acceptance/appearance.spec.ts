import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getVisibleText } from '../support/appActions.ts';
import { expect, test } from '../support/fixtures.ts';

/** The dark background measures about 20, and the light one about 246. */
const MAX_DARK_BRIGHTNESS = 64;

/** Returns the median brightness of the rendered pixels, from 0 to 255. */
async function measureBrightness(page: Page) {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.sort()[Math.floor(pixels.length / 2)];
}

test.describe('12. Dark appearance', () => {
  test.use({ colorScheme: 'dark' });

  test('the sign-in screen follows a dark device', async ({ phone, page }) => {
    await phone.launch();

    await expect(getVisibleText(page, 'Send me a code')).toBeVisible();
    expect(await measureBrightness(page)).toBeLessThan(MAX_DARK_BRIGHTNESS);
  });

  test('the signed-in screens follow a dark device', async ({ server, phone, page }) => {
    const mia = await server.createUser('mia');
    const note = 'One chair, two mugs, no curtains.';
    const sealed = await server.createCapsule({ creator: mia, title: 'Sunday pancakes' });
    const opened = await server.createCapsule({
      creator: mia,
      note,
      status: 'unlocked',
      openedBy: [mia],
    });
    const expectedTextByPath = {
      '/': sealed.title,
      '/search': 'Find a capsule',
      '/contacts': 'Contacts',
      '/profile': 'Appearance',
      '/create': 'Next',
      [`/capsule/${sealed.id}`]: 'Cancel capsule',
      [`/capsule/${opened.id}`]: note,
    };
    await phone.launch({ user: mia });

    for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
      await page.goto(path);
      await expect(getVisibleText(page, expectedText)).toBeVisible();
      expect(await measureBrightness(page), path).toBeLessThan(MAX_DARK_BRIGHTNESS);
    }
  });
});
