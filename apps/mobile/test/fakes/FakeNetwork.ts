import type { Unsubscribe } from '../../src/services/results';
import type { FetchFunction } from '../../src/services/Services';
import type { NetworkMonitor } from '../../src/services/system';
import { ListenerSet } from './ListenerSet';

export class FakeNetwork implements NetworkMonitor {
  /** The requests that reached the server, in order. */
  readonly requests: { method: string; url: string }[] = [];
  /** False makes `fetch` reject while the device still reports a connection. */
  isServerReachable = true;
  private isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  constructor(private readonly serverFetch: FetchFunction) {}

  readonly fetch: FetchFunction = async (url, init) => {
    if (!this.isOnline || !this.isServerReachable) throw new TypeError('Network request failed');
    this.requests.push({ method: init.method ?? 'GET', url });
    return this.serverFetch(url, init);
  };

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
