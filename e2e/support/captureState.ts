import { test, type Page } from '@playwright/test';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { setScreenSize } from './setScreenSize.ts';

export const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../output/screenshots', import.meta.url),
);
export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const CAPTURE_ANNOTATION = 'screenshot';

interface CaptureOptions {
  /** Captures at 320 × 568, and appends `-small` to the name. */
  isSmall?: boolean;
}

/** Writes `<area>/<state>.light.png` and `.dark.png`, given the name `<area>/<state>`. */
export async function captureState(
  page: Page,
  name: string,
  { isSmall = false }: CaptureOptions = {},
): Promise<void> {
  if (isSmall) await setScreenSize(page, 'small');
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitUntilRendered);
    await page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, `${name}${isSmall ? '-small' : ''}.${colorScheme}.png`),
      animations: 'disabled',
      style: '.notification { display: none }',
    });
  }
  test.info().annotations.push({ type: CAPTURE_ANNOTATION, description: name });
  await page.emulateMedia({ colorScheme: 'light' });
  if (isSmall) await setScreenSize(page, 'regular');
}

export async function captureBothSizes(page: Page, name: string): Promise<void> {
  await captureState(page, name);
  await captureState(page, name, { isSmall: true });
}

/** Runs in the page. Resolves once the DOM is idle, or at a timeout if it animates endlessly. */
async function waitUntilRendered(): Promise<void> {
  const idleFrameCount = 10;
  const deadlineMs = performance.now() + 2000;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (unchangedFrameCount < idleFrameCount && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    const isLoading = [...document.images].some(
      (image) => !image.complete && image.getBoundingClientRect().top < innerHeight,
    );
    unchangedFrameCount = isLoading ? 0 : unchangedFrameCount + 1;
  }
  observer.disconnect();
  await document.fonts.ready;
}
