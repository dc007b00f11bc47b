import { type } from 'arktype';

type ResponseSchema<Body> = (data: unknown) => Body | type.errors;

interface RequestOptions {
  json?: unknown;
  bytes?: Uint8Array;
  headers?: Record<string, string>;
}

/** Calls the HTTP API, with a session if it has a token. */
export class ApiSession {
  constructor(
    readonly apiUrl: string,
    readonly token: string | null = null,
  ) {}

  /** Returns the response whatever its status. `target` is a path or a URL. */
  sendRequest(method: string, target: string, options: RequestOptions = {}): Promise<Response> {
    const { json, bytes, headers } = options;
    return fetch(new URL(target, this.apiUrl), {
      method,
      body: json === undefined ? bytes && new Uint8Array(bytes) : JSON.stringify(json),
      headers: {
        ...(this.token !== null && { Authorization: `Bearer ${this.token}` }),
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
  }

  /** Returns the response body. Rejects unless the status is 2xx. */
  async request(method: string, target: string, options?: RequestOptions): Promise<string> {
    const response = await this.sendRequest(method, target, options);
    const body = await response.text();
    if (!response.ok) throw new Error(`${method} ${target} returned ${response.status}: ${body}`);
    return body;
  }

  async requestJson<Body>(
    method: string,
    target: string,
    schema: ResponseSchema<Body>,
    options?: RequestOptions,
  ): Promise<Body> {
    const body = schema(JSON.parse(await this.request(method, target, options)));
    if (body instanceof type.errors) {
      throw new Error(`${method} ${target} returned an invalid body: ${body.summary}`);
    }
    return body;
  }
}
