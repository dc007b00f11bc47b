import { CapsulePage } from '@capsule/contract';

import { DAY_MS } from '../dev/durations.ts';
import { getButton } from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';

test.describe('demo data', () => {
  test('has a capsule of every status for Mia', async ({ server }) => {
    const { mia } = await server.seedDemoData();

    const pages = await Promise.all(
      ['drafts', 'waiting', 'opened'].map((tab) =>
        mia.api.requestJson('GET', `/capsules?tab=${tab}`, CapsulePage),
      ),
    );

    const statuses = pages.flatMap(({ capsules }) => capsules.map(({ status }) => status));
    expect(new Set(statuses)).toEqual(new Set(['draft', 'sealed', 'cancelled', 'unlocked']));
  });
});

test.describe('dashboard', () => {
  test('shows a sign-in code that arrives while it is open', async ({ server, page }) => {
    await page.goto(server.dashboardUrl);

    const code = await server.receiveCode('mia@example.com', () => server.createUser('mia'));

    await expect(page.getByText(code, { exact: true })).toBeVisible();
  });

  test('advances the server clock', async ({ server, page }) => {
    const startTimeMs = Date.now();
    await page.goto(server.dashboardUrl);

    await getButton(page, '1 day').click();

    await expect.poll(() => server.clock.getTimeMs()).toBeGreaterThan(startTimeMs + DAY_MS);
  });

  test('refuses to move the clock backwards', async ({ server, request }) => {
    const response = await request.post(`${server.dashboardUrl}/clock`, {
      form: { durationMs: -DAY_MS },
      headers: { Origin: server.dashboardUrl },
    });

    expect(response.status()).toBe(400);
  });

  test('grants no cross-origin access to another website', async ({ server, request }) => {
    const headers = { Origin: 'https://example.com' };

    const response = await request.get(server.dashboardUrl, { headers });

    expect(response.headers()).not.toHaveProperty('access-control-allow-origin');
  });
});

test.describe('preview', () => {
  test('shows the app in a phone frame in a wide window', async ({ phone, page }) => {
    await phone.launch();

    await page.setViewportSize({ width: 1280, height: 900 });
    await page.reload();

    await expect(page.frameLocator('iframe').getByRole('textbox', { name: 'Email' })).toBeVisible();
  });
});
