import type { Services } from '@capsule/mobile/src/services/Services';

import { DateTimePicker } from '../components/DateTimePicker';
import { readDeviceSettings } from '../deviceSettings';
import { audio } from './audio';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserNetwork } from './BrowserNetwork';
import { BrowserNotifications } from './BrowserNotifications';
import { location } from './location';
import { documentPicker, mediaPicker } from './pickers';
import { storage, tokenStore } from './storage';
import { appearance, errorReporter, haptics, linking, locale, sharing } from './system';

interface PreviewServices extends Services {
  notifications: BrowserNotifications;
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const { serverUrl, dashboardUrl } = readDeviceSettings();
  const network = new BrowserNetwork();
  return {
    serverUrl,
    fetch: network.fetch,
    createId: () => crypto.randomUUID(),
    storage,
    tokenStore,
    files: await BrowserFileStore.load(network.fetch),
    network,
    appearance,
    haptics,
    locale,
    linking,
    sharing,
    mediaPicker,
    documentPicker,
    audio,
    location,
    notifications: new BrowserNotifications(dashboardUrl),
    errorReporter,
    DateTimePicker,
  };
}
