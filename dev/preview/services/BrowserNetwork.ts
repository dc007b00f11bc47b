import type { Unsubscribe } from '@capsule/mobile/src/services/results';
import type { FetchFunction } from '@capsule/mobile/src/services/Services';
import type { NetworkMonitor } from '@capsule/mobile/src/services/system';

import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from '../deviceSettings';

/** Ignores `navigator.onLine`, which is false on a host whose only interface is loopback. */
export class BrowserNetwork implements NetworkMonitor {
  private connection = new AbortController();

  constructor() {
    window.addEventListener('online', () => updateDeviceSettings({ isOnline: true }));
    window.addEventListener('offline', () => updateDeviceSettings({ isOnline: false }));
    subscribeToDeviceSettings(({ isOnline }) => {
      if (!isOnline) this.abortRequests();
    });
  }

  readonly fetch: FetchFunction = async (url, init) => {
    if (!readDeviceSettings().isOnline) throw new TypeError('Network request failed');
    const signals = [this.connection.signal, ...(init.signal ? [init.signal] : [])];
    return fetch(url, { ...init, signal: AbortSignal.any(signals) });
  };

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(readDeviceSettings().isOnline);
    return subscribeToDeviceSettings(({ isOnline }) => listener(isOnline));
  }

  private abortRequests(): void {
    this.connection.abort(new TypeError('Network connection lost'));
    this.connection = new AbortController();
  }
}
