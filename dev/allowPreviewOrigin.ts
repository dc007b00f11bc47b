import type { getRequestListener } from '@hono/node-server';

import { isLoopbackUrl } from './loopback.ts';

type FetchHandler = Parameters<typeof getRequestListener>[0];

/**
 * Adds CORS headers for pages on loopback. Native clients need none. They are set on the Node response,
 * so that they also cover the routes that stream into it directly.
 */
export function allowPreviewOrigin(handleRequest: FetchHandler): FetchHandler {
  return (request, bindings) => {
    const { outgoing } = bindings;
    const origin = request.headers.get('Origin');
    outgoing.setHeader('Vary', 'Origin');
    if (origin === null || !isLoopbackUrl(origin)) return handleRequest(request, bindings);

    outgoing.setHeader('Access-Control-Allow-Origin', origin);
    outgoing.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method !== 'OPTIONS') return handleRequest(request, bindings);

    const headers = {
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': 'Authorization, *',
      'Access-Control-Max-Age': '600',
    };
    return new Response(null, { status: 204, headers });
  };
}
