import { randomUUID } from 'node:crypto';

import type { Services } from '../../src/services/Services';
import { FakeAudioService } from './FakeAudioService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationService } from './FakeLocationService';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePermissions } from './FakePermissions';
import { FakeTokenStore } from './FakeTokenStore';
import {
  FakeAppearanceService,
  FakeErrorReporter,
  FakeHapticsService,
  FakeLinkingService,
  FakeLocaleService,
  FakeSharingService,
} from './systemFakes';

export interface FakeServices extends Services {
  permissions: FakePermissions;
  storage: FakeKeyValueStorage;
  tokenStore: FakeTokenStore;
  files: FakeFileStore;
  network: FakeNetwork;
  appearance: FakeAppearanceService;
  haptics: FakeHapticsService;
  locale: FakeLocaleService;
  linking: FakeLinkingService;
  sharing: FakeSharingService;
  mediaPicker: FakeMediaPicker;
  documentPicker: FakeDocumentPicker;
  audio: FakeAudioService;
  location: FakeLocationService;
  notifications: FakeNotificationService;
  errorReporter: FakeErrorReporter;
}

async function rejectRequest(url: string): Promise<Response> {
  throw new Error(`createFakeServices has no fetch option to handle ${url}`);
}

/**
 * Returns one simulated device. `fetch` is the server, reached through `network`. To simulate an
 * app restart, unmount the app and render it again with the same object.
 */
export function createFakeServices({
  fetch = rejectRequest,
  ...overrides
}: Partial<FakeServices> = {}): FakeServices {
  const network = overrides.network ?? new FakeNetwork(fetch);
  const files = overrides.files ?? new FakeFileStore(network.fetch);
  const permissions = overrides.permissions ?? new FakePermissions();

  return {
    serverUrl: 'http://localhost',
    fetch: network.fetch,
    createId: () => randomUUID(),
    permissions,
    network,
    files,
    storage: new FakeKeyValueStorage(),
    tokenStore: new FakeTokenStore(),
    appearance: new FakeAppearanceService(),
    haptics: new FakeHapticsService(),
    locale: new FakeLocaleService(),
    linking: new FakeLinkingService(),
    sharing: new FakeSharingService(),
    mediaPicker: new FakeMediaPicker(files, permissions),
    documentPicker: new FakeDocumentPicker(files),
    audio: new FakeAudioService(files, permissions),
    location: new FakeLocationService(permissions),
    notifications: new FakeNotificationService(),
    errorReporter: new FakeErrorReporter(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
