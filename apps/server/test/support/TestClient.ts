export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;

/** Sends JSON requests as one session. It never throws for an error status. */
export class TestClient {
  constructor(
    private readonly server: { baseUrl: string; fetch: FetchFunction },
    readonly token: string | null = null,
  ) {}

  /** Sends the Bearer token and returns the raw response. `target` is a path or a URL. */
  fetch(target: string, init: RequestInit = {}) {
    const url = target.startsWith('/') ? this.server.baseUrl + target : target;
    const authorization = this.token === null ? {} : { Authorization: `Bearer ${this.token}` };
    return this.server.fetch(url, { ...init, headers: { ...authorization, ...init.headers } });
  }

  async request(method: string, path: string, json?: unknown, headers = {}) {
    const response = await this.fetch(path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: json === undefined ? undefined : JSON.stringify(json),
    });
    const text = await response.text();
    const body = text ? JSON.parse(text) : null;
    const { status } = response;
    return { status, headers: response.headers, text, body, errorCode: body?.error?.code };
  }

  /** Returns the response body, and throws for an error status. For a test's arrange step. */
  async requestOrThrow(method: string, path: string, json?: unknown) {
    const { status, text, body } = await this.request(method, path, json);
    if (status >= 300) throw new Error(`${method} ${path} returned ${status}: ${text}`);
    return body;
  }

  get(path: string) {
    return this.request('GET', path);
  }

  post(path: string, json?: unknown) {
    return this.request('POST', path, json);
  }

  put(path: string, json?: unknown) {
    return this.request('PUT', path, json);
  }

  patch(path: string, json?: unknown) {
    return this.request('PATCH', path, json);
  }

  delete(path: string) {
    return this.request('DELETE', path);
  }
}

/** Reads the error code of a raw response, as `TestClient.fetch` returns it. */
export async function readErrorCode(response: Response) {
  return (await response.json()).error.code;
}
