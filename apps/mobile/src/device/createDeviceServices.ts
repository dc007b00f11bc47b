import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../services/Services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createAppearanceService } from './appearance';
import { createAudioService } from './audio';
import { documentPicker } from './documentPicker';
import { createErrorReporter } from './errorReporter';
import { fileStore } from './fileStore';
import { hapticsService } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { linkingService } from './linking';
import { localeService } from './locale';
import { locationService } from './location';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './network';
import { createNotificationService } from './notifications';
import { getServerUrl } from './serverUrl';
import { sharingService } from './sharing';
import { createKeyValueStorage, tokenStore } from './storage';

/** Call once, before the first render: it also configures the native modules. */
export function createDeviceServices(): Services {
  // First, so that failures of the other services are reported.
  const errorReporter = createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    serverUrl: getServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    // The global fetch is expo/fetch, which streams response bodies.
    fetch,
    createId: randomUUID,
    storage: createKeyValueStorage(),
    tokenStore,
    files: fileStore,
    network: createNetworkMonitor(),
    appearance: createAppearanceService(),
    haptics: hapticsService,
    locale: localeService,
    linking: linkingService,
    sharing: sharingService,
    mediaPicker,
    documentPicker,
    audio: createAudioService(),
    location: locationService,
    notifications: createNotificationService(),
    errorReporter,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
