import { expect, type Locator, type Page } from '@playwright/test';

/** A string `name` must match the whole label. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getLibraryItem(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}.` });
}

export function getSealButton(page: Page): Locator {
  return getButton(page, /^Seal( until|$)/);
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** From the Library to the first step of Create. */
export async function startDraft(page: Page, title: string, note = ''): Promise<void> {
  await getButton(page, 'New capsule').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

/** From the first step of Create to the last. Without `contactName` the capsule is private. */
export async function chooseRecipient(page: Page, contactName?: string): Promise<void> {
  await getButton(page, 'Next').click();
  const option = contactName
    ? page.getByRole('checkbox', { name: contactName })
    : page.getByRole('radio', { name: 'Just me' });
  await option.click();
  await getButton(page, 'Next').click();
}

/** From the last step of Create to the sealed capsule. */
export async function sealUntilTomorrow(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await sealDraft(page);
}

export async function sealDraft(page: Page): Promise<void> {
  await getSealButton(page).click();
  await expect(getButton(page, 'Cancel capsule')).toBeVisible();
}

export async function addCurrentLocation(page: Page): Promise<void> {
  await getButton(page, 'Place').click();
  await page.getByRole('checkbox', { name: 'Use my current position' }).click();
  await expect(page.getByRole('textbox', { name: 'Place name' })).toHaveValue('Alfama, Lisbon');
  await submitSheet(page, 'Add place');
}

/** Taps a button that closes its sheet, and waits until the sheet is gone. */
export async function submitSheet(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
