import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { MediaInput } from '../../dev/client/addAttachment.ts';
import type { DevUser } from '../../dev/client/users.ts';
import type { RecordedPush } from '../../dev/fakes/FakePushSender.ts';
import {
  APP_KEY_PREFIX,
  DEVICE_SETTINGS_KEY,
  PUSH_TOKEN_KEY,
  SESSION_TOKEN_KEY,
  type DeviceSettings,
} from '../../dev/deviceStorage.ts';
import type { DevServer } from '../../dev/startDevServer.ts';
import { waitUntil } from '../../dev/waitUntil.ts';
import { setScreenSize } from './setScreenSize.ts';

interface LaunchOptions {
  /** Starts signed in as this user. */
  user?: DevUser;
  path?: string;
  settings?: Partial<DeviceSettings>;
}

/** The preview in its own browser context, connected to one dev server. */
export class Phone {
  readonly pushToken = randomUUID();
  /** The exceptions that the app did not catch. */
  readonly uncaughtErrors: Error[] = [];
  private isPushTokenRegistered = false;

  constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    page.on('response', (response) => {
      if (!response.url().endsWith('/me/push-tokens') || !response.ok()) return;
      this.isPushTokenRegistered = response.request().method() === 'POST';
    });
  }

  /** Starts a fresh installation. Call it once; `page.reload()` then acts as an app restart. */
  async launch({ user, path = '/', settings }: LaunchOptions = {}): Promise<void> {
    const { apiUrl: serverUrl, dashboardUrl } = this.server;
    const entries = {
      [DEVICE_SETTINGS_KEY]: JSON.stringify({ serverUrl, dashboardUrl, ...settings }),
      [PUSH_TOKEN_KEY]: this.pushToken,
      ...(user && getSessionEntries(user)),
    };
    await this.page.addInitScript((initialEntries) => {
      if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
    }, entries);
    // When PREVIEW_URL names a Metro server, a saved file must not reload the page.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await setScreenSize(this.page, 'regular');
    await this.page.goto(path);
    await this.page.locator('body[data-app-state=ready]').waitFor({ timeout: 60_000 });
  }

  /** Changes airplane mode or permissions while the app runs. The change survives a reload. */
  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      ({ key, changedSettings }) => {
        const settings = JSON.parse(localStorage.getItem(key) ?? '{}') as DeviceSettings;
        localStorage.setItem(key, JSON.stringify({ ...settings, ...changedSettings }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_SETTINGS_KEY, changedSettings: changes },
    );
  }

  /** Taps `control` and answers the photo, camera or document picker that it presents. */
  async pickFiles(
    control: Locator,
    files: Pick<MediaInput, 'fileName' | 'mimeType' | 'bytes'>[],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(
      files.map(({ fileName, mimeType, bytes }) => ({ name: fileName, mimeType, buffer: bytes })),
    );
  }

  /** Confirms the presented picker with the day or the time that `value` has on the phone. */
  async confirmPicker(mode: 'date' | 'time', value: Date): Promise<void> {
    // The Swedish format is `yyyy-MM-dd HH:mm:ss`.
    const localText = await this.page.evaluate((date) => date.toLocaleString('sv'), value);
    const picker = this.page.getByRole('dialog', { name: `${mode} picker` });
    await picker
      .getByLabel(`Select ${mode}`)
      .fill(mode === 'date' ? localText.slice(0, 10) : localText.slice(11, 16));
    await picker.getByRole('button', { name: 'OK' }).click();
  }

  /** Until then, the server notifies this phone's user by email. */
  async waitForPushRegistration(): Promise<void> {
    await waitUntil('the push token is registered', () => this.isPushTokenRegistered);
  }

  /** Returns the pushes that the server has sent to this phone, oldest first. */
  listPushes(): RecordedPush[] {
    return this.server.pushSender.pushes.filter(({ token }) => token === this.pushToken);
  }

  getNotificationBanner(title: string): Locator {
    return this.page.getByLabel('System notification').getByRole('button', { name: title });
  }
}

function getSessionEntries({ api, ...account }: DevUser): Record<string, string | null> {
  return { [SESSION_TOKEN_KEY]: api.token, [`${APP_KEY_PREFIX}account`]: JSON.stringify(account) };
}
