import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';

test('unknown route', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/no/such/route' });
  await expect(page.getByText('Nothing at this address')).toBeVisible();
  await captureBothSizes(page, 'shell/unknown-route');
});

test('error boundary', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia') });
  // Contacts normalizes its search text while rendering.
  await page.evaluate(() => {
    String.prototype.normalize = () => {
      throw new Error('Simulated render failure');
    };
  });
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState(page, 'shell/error-boundary');
});
