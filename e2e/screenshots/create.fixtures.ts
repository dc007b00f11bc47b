import type { Page } from '@playwright/test';

import { getButton } from '../support/appActions.ts';

export const TITLE = 'The long way home';
export const NOTE =
  'We missed the last bus and walked back along the water, sharing one bag of cherries. Nothing happened. I want to remember all of it.';

export async function writeText(page: Page, title = TITLE, note = NOTE): Promise<void> {
  await page.getByRole('radio', { name: 'Sky envelope' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

export async function showRecipientsStep(page: Page): Promise<void> {
  await getButton(page, 'Next').click();
  await page.getByText('Who is it for?').waitFor();
}

export async function showDateStep(page: Page): Promise<void> {
  await getButton(page, 'Next').click();
  await page.getByText('When should it open?').waitFor();
}
