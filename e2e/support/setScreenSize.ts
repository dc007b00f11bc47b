import type { CDPSession, Page } from '@playwright/test';

const SCREENS = {
  regular: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type ScreenSize = keyof typeof SCREENS;

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe-area insets of a phone. */
export async function setScreenSize(page: Page, screenSize: ScreenSize): Promise<void> {
  const { size, insets } = SCREENS[screenSize];
  // An override belongs to the session that set it.
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}
