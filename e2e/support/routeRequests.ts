import type { Page } from '@playwright/test';

/** Requests that match the glob `url` get no response. A later route for the same URL overrides it. */
export async function stallRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => undefined);
}

/** Requests that match the glob `url` fail with a network error. */
export async function failRequests(page: Page, url: string): Promise<void> {
  await page.route(url, (route) => route.abort());
}
