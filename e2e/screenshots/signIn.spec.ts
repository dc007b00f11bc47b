import type { Page } from '@playwright/test';

import { MINUTE_MS } from '../../dev/durations.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import type { TestServer } from '../support/createTestServer.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/routeRequests.ts';

async function requestCode(server: TestServer, page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  const code = await server.receiveCode(email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
  await expect(page.getByText('Check your email')).toBeVisible();
  return code;
}

test('email step', async ({ server, phone, page }) => {
  await phone.launch();
  await captureBothSizes(page, 'sign-in/email');

  await page.getByLabel('Email').fill('mia@example');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureState(page, 'sign-in/email-invalid');

  await failRequests(page, `${server.apiUrl}/auth/*`);
  await page.getByLabel('Email').fill('mia@example.com');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'sign-in/email-unreachable');
});

test('revoked session', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  await mia.api.request('POST', '/auth/sign-out');
  await phone.launch({ user: mia });
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureState(page, 'sign-in/email-signed-out');
});

test('code step', async ({ server, phone, page }) => {
  await phone.launch();
  const code = await requestCode(server, page, 'mia@example.com');
  const wrongCode = code === '000000' ? '111111' : '000000';
  const codeInput = page.getByLabel('Code', { exact: true });
  await codeInput.fill('4816');
  await captureState(page, 'sign-in/code');

  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    await codeInput.fill(wrongCode);
    await expect(codeInput).toBeEmpty();
    if (attemptCount === 0) await captureState(page, 'sign-in/code-wrong');
  }
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await captureState(page, 'sign-in/code-too-many-attempts');

  server.clock.advance(11 * MINUTE_MS);
  await codeInput.fill(code);
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureState(page, 'sign-in/code-expired');

  await phone.updateSettings({ isOnline: false });
  await codeInput.fill(code);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'sign-in/code-unreachable');
});

test('name and handle step', async ({ server, phone, page }) => {
  await server.createUser('noor');
  await phone.launch();
  const email = 'maria.madalena.duarte.de.albuquerque@correio.example.com';
  const code = await requestCode(server, page, email);
  await captureState(page, 'sign-in/code', { isSmall: true });
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(page.getByText('What should we call you?')).toBeVisible();
  await captureState(page, 'sign-in/handle');

  const handleInput = page.getByLabel('Handle', { exact: true });
  await page.getByLabel('Name').fill('Mia Duarte');
  await handleInput.fill('mia duarte');
  await captureState(page, 'sign-in/handle-invalid');

  await handleInput.fill('noor');
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await captureState(page, 'sign-in/handle-taken');

  await handleInput.fill('mia_2');
  await expect(page.getByText('Available')).toBeVisible();
  await captureBothSizes(page, 'sign-in/handle-available');
});
