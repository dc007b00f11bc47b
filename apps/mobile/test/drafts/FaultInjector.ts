import type { FetchFunction } from '../../src/services/Services';

type Fault = (sendRequest: () => Promise<Response>) => Promise<Response>;

export const SAVE_REQUEST = /^POST \/capsules$/;
export const SEAL_REQUEST = /^POST .*\/seal$/;

export const dropRequest: Fault = () => Promise.reject(new TypeError('Network request failed'));

/** The server handles the request, and the device never learns the result. */
export const dropResponse: Fault = async (sendRequest) => {
  await sendRequest();
  return dropRequest(sendRequest);
};

/** Sits between a device and the server. A request is described as "METHOD /path". */
export class FaultInjector {
  readonly requests: { description: string; headers: Headers }[] = [];
  private rules: { pattern: RegExp; fault: Fault }[] = [];

  constructor(private readonly serverFetch: FetchFunction) {}

  readonly fetch: FetchFunction = async (url, init) => {
    if (init.signal?.aborted) throw new Error('Request was aborted');
    const description = `${init.method} ${new URL(url).pathname}`;
    this.requests.push({ description, headers: new Headers(init.headers) });
    const sendRequest = () => this.serverFetch(url, init);
    const rule = this.rules.find(({ pattern }) => pattern.test(description));
    return rule ? rule.fault(sendRequest) : sendRequest();
  };

  inject(pattern: RegExp, fault: Fault) {
    this.rules.unshift({ pattern, fault });
  }

  injectOnce(pattern: RegExp, fault: Fault) {
    this.inject(pattern, (sendRequest) => {
      this.rules = this.rules.filter((rule) => rule.pattern !== pattern);
      return fault(sendRequest);
    });
  }

  /** Lets `skipCount` matching requests through and holds the next one until `release`. */
  holdRequest(pattern: RegExp, skipCount = 0) {
    const hold = { isReached: false, release: () => {} };
    let remainingSkipCount = skipCount;
    this.inject(pattern, async (sendRequest) => {
      remainingSkipCount -= 1;
      if (remainingSkipCount !== -1) return sendRequest();
      hold.isReached = true;
      await new Promise<void>((resolve) => (hold.release = resolve));
      return sendRequest();
    });
    return hold;
  }

  /** The next matching request reaches the server, and then the connection fails for good. */
  disconnectAfter(pattern: RegExp) {
    this.inject(pattern, (sendRequest) => {
      this.inject(/./, dropRequest);
      return dropResponse(sendRequest);
    });
  }

  clearFaults() {
    this.rules = [];
  }

  listRequests(pattern: RegExp) {
    return this.requests.filter(({ description }) => pattern.test(description));
  }
}
