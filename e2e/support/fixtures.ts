import { test as base, expect } from '@playwright/test';

import { startIsolatedDevServer } from '../../dev/startDevServer.ts';
import { createTestServer, type TestServer } from './createTestServer.ts';
import { Phone } from './Phone.ts';

interface Fixtures {
  /** An empty server that belongs to this test. */
  server: TestServer;
  /** The phone that shows `page`. */
  phone: Phone;
  /** Returns another phone, with its own storage. */
  createPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // Automatic, so that it starts before the browser context and stops after it.
  server: [
    async ({}, use) => {
      const server = await startIsolatedDevServer();
      await use(createTestServer(server));
      await server.stop();
    },
    { auto: true },
  ],

  phone: async ({ page, server }, use) => {
    const phone = new Phone(page, server);
    await use(phone);
    expect(phone.uncaughtErrors).toEqual([]);
  },

  createPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async () => {
      const phone = new Phone(await browser.newPage(), server);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },
});

export { expect };
