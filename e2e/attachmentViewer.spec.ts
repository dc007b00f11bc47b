import type { Page } from '@playwright/test';

import { createPhotos, createVoiceNote } from '../dev/demo/attachments.ts';
import { HOUR_MS } from '../dev/durations.ts';
import { getButton } from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';

const DRAG_STEP_COUNT = 60;
const DRAG_STEP_SECONDS = 0.008;

/** The gallery picks its axis from the velocity, so the events have fixed timestamps. */
async function dragFromCenter(page: Page, offset: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: 195 + (offset.x * step) / DRAG_STEP_COUNT,
      y: 422 + (offset.y * step) / DRAG_STEP_COUNT,
      timestamp: startSeconds + step * DRAG_STEP_SECONDS,
    });
  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) await sendEvent('mouseMoved', step);
  await sendEvent('mouseReleased', DRAG_STEP_COUNT);
}

async function openViewer(page: Page) {
  await getButton(page, 'Photo 2 of 2').click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

test.beforeEach(async ({ server, phone }) => {
  const mia = await server.createUser('mia');
  const { id } = await server.createCapsule({
    creator: mia,
    status: 'unlocked',
    openedBy: [mia],
    attachments: [...(await createPhotos(['lake', 'blue'])), createVoiceNote()],
  });
  await phone.launch({ user: mia, path: `/capsule/${id}` });
});

test('a swipe shows the previous photo', async ({ page }) => {
  await openViewer(page);

  await dragFromCenter(page, { x: 300, y: 0 });

  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  await openViewer(page);
  const photo = page.getByRole('dialog').getByTestId('fullSize-image').last();

  await page.mouse.dblclick(195, 422, { delay: 40 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('a downward swipe closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragFromCenter(page, { x: 0, y: 300 });

  await expect(getButton(page, 'Close viewer')).toBeHidden();
});

test('a voice note plays although its URL has expired', async ({ server, page }) => {
  await expect(getButton(page, 'Play voice note')).toBeVisible();
  server.clock.advance(HOUR_MS);

  await getButton(page, 'Play voice note').click();

  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
});
