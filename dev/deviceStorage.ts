import type { Permission } from '../apps/mobile/src/services/results.ts';

// The preview's localStorage keys. The end-to-end tests write them to set up a phone.
export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';
export const SESSION_TOKEN_KEY = 'preview.sessionToken';
export const PUSH_TOKEN_KEY = 'preview.pushToken';
export const APP_KEY_PREFIX = 'app.';

/** The state of the simulated phone. The frame's controls and the end-to-end tests change it. */
export interface DeviceSettings {
  serverUrl: string;
  dashboardUrl: string;
  isOnline: boolean;
  deniedPermissions: Permission[];
  notificationPermission: 'granted' | 'undetermined' | 'denied';
}
