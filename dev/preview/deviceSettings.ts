import type {
  Permission,
  PermissionDenied,
  Unsubscribe,
} from '@capsule/mobile/src/services/results';

import { API_PORT, DASHBOARD_PORT } from '../addresses';
import { DEVICE_SETTINGS_KEY, type DeviceSettings } from '../deviceStorage';

const DEFAULT_SETTINGS: DeviceSettings = {
  serverUrl: `http://127.0.0.1:${API_PORT}`,
  dashboardUrl: `http://127.0.0.1:${DASHBOARD_PORT}`,
  isOnline: true,
  deniedPermissions: [],
  notificationPermission: 'granted',
};

export function readDeviceSettings(): DeviceSettings {
  const json = localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<DeviceSettings>) };
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  const json = JSON.stringify({ ...readDeviceSettings(), ...changes });
  localStorage.setItem(DEVICE_SETTINGS_KEY, json);
  // The browser dispatches this event only in the other documents of the origin.
  window.dispatchEvent(new StorageEvent('storage', { key: DEVICE_SETTINGS_KEY }));
}

export function subscribeToDeviceSettings(
  listener: (settings: DeviceSettings) => void,
): Unsubscribe {
  function handleStorage(event: StorageEvent): void {
    if (event.key === DEVICE_SETTINGS_KEY) listener(readDeviceSettings());
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function findPermissionDenial(permission: Permission): PermissionDenied | null {
  const isDenied = readDeviceSettings().deniedPermissions.includes(permission);
  return isDenied ? { status: 'denied', permission } : null;
}
