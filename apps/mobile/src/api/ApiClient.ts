import { ErrorResponse, isErrorCode, SERVER_TIME_HEADER } from '@capsule/contract';
import { type } from 'arktype';

import type { FetchFunction } from '../services/Services';
import { ApiError } from './ApiError';
import type { ServerClock } from './ServerClock';

/** Longer than the server's 10 s database timeout, so that its 503 arrives first. */
const REQUEST_TIMEOUT_MS = 20_000;

type Method = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type ResponseSchema<Body> = (data: unknown) => Body | type.errors;

export interface RequestOptions {
  json?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Covers the response body too. Null disables it, for an event stream. */
  timeoutMs?: number | null;
}

export interface ApiClientOptions {
  serverUrl: string;
  fetch: FetchFunction;
  clock: ServerClock;
  /** Null before sign-in. */
  token: string | null;
  onUnauthorized?: () => void;
}

/** Sends the requests of one session. Every failure rejects with an `ApiError`. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  /** Sends a request and validates its JSON response against `schema`. */
  async requestJson<Body>(
    method: Method,
    path: string,
    schema: ResponseSchema<Body>,
    options: RequestOptions = {},
  ): Promise<Body> {
    const body = schema(await readJson(await this.request(method, path, options)));
    if (body instanceof type.errors) {
      throw new ApiError('unexpected_response', `${method} response is invalid: ${body.summary}`);
    }
    return body;
  }

  /** Resolves only for a 2xx status. `target` is a path, or a URL that the server issued. */
  async request(method: Method, target: string, options: RequestOptions = {}): Promise<Response> {
    const { fetch, clock, onUnauthorized } = this.options;
    const sentAtMs = Date.now();
    const response = await fetch(this.buildUrl(target, options), {
      method,
      headers: this.buildHeaders(options),
      body: options.json === undefined ? options.bytes : JSON.stringify(options.json),
      signal: buildSignal(options),
    }).catch(() => {
      // The original message is dropped: it can contain the URL and with it a search query.
      throw new ApiError('network', `${method} request received no response`);
    });

    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime !== null) clock.synchronize(Date.parse(serverTime), sentAtMs);
    if (response.ok) return response;

    const error = await readError(response);
    if (error.code === 'unauthorized') onUnauthorized?.();
    throw error;
  }

  private buildUrl(target: string, { query = {} }: RequestOptions): string {
    const url = target.startsWith('/') ? this.options.serverUrl + target : target;
    const parameters = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, value]],
    );
    return parameters.length === 0 ? url : `${url}?${new URLSearchParams(parameters).toString()}`;
  }

  private buildHeaders({ json, headers }: RequestOptions): Record<string, string> {
    const { token } = this.options;
    return {
      ...(token !== null && { Authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    };
  }
}

function buildSignal({ signal, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions): AbortSignal {
  return AbortSignal.any([
    ...(signal ? [signal] : []),
    ...(timeoutMs === null ? [] : [AbortSignal.timeout(timeoutMs)]),
  ]);
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
async function readJson(response: Response): Promise<unknown> {
  const text = await response.text().catch(() => {
    throw new ApiError('network', 'Connection closed before the end of the response body');
  });
  const json = type('string.json.parse')(text);
  return json instanceof type.errors ? null : json;
}

async function readError(response: Response): Promise<ApiError> {
  const body = ErrorResponse(await readJson(response));
  if (body instanceof type.errors || !isErrorCode(body.error.code)) {
    return new ApiError('unexpected_response', `Status ${response.status} has no known error code`);
  }
  const retryAfter = response.headers.get('Retry-After');
  return new ApiError(body.error.code, body.error.message, retryAfter ? Number(retryAfter) : null);
}
