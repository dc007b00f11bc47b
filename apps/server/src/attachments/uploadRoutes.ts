import type { ErrorCode } from '@capsule/contract';
import type { HttpBindings } from '@hono/node-server';
import type { Server } from '@tus/server';
import { Hono, type Context } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter } from '../http/requestInput.ts';
import { toWebStream } from '../media/toWebStream.ts';
import { UPLOAD_PATH } from './createTusServer.ts';
import { admitChunk, authorizeUpload } from './uploadService.ts';

const ERROR_CODE_BY_TUS_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'upload_offset_mismatch',
  413: 'file_too_large',
  500: 'internal_error',
};

/** Bypasses the Node adapter's body stream, which buffers whatever the disk cannot keep up with. */
function createTusRequest(context: Context): Request {
  const { raw, url, method } = context.req;
  // `env` is undefined for a request that did not arrive through a socket.
  const incoming = (context.env as HttpBindings | undefined)?.incoming;
  if (!incoming || method !== 'PATCH') return raw;
  const body = toWebStream(incoming);
  return new Request(url, { method, headers: raw.headers, body, duplex: 'half' });
}

/** tus 1.0, HEAD and PATCH only. An attachment's PUT creates the upload. */
export function createUploadRoutes(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'mediaStore'>,
  tusServer: Server,
): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  // Hono routes HEAD requests to GET handlers.
  routes.on(['GET', 'PATCH'], `${UPLOAD_PATH}/:uploadId`, async (context) => {
    const { method } = context.req;
    if (method === 'GET') return context.notFound();

    const userId = context.get('session').user.id;
    const upload = await authorizeUpload(
      dependencies,
      userId,
      readIdParameter(context, 'uploadId'),
    );
    if (method === 'PATCH') {
      const contentLength = context.req.header('Content-Length') ?? upload.uploadSizeBytes;
      await admitChunk(dependencies, upload, Number(contentLength));
    }

    const response = await tusServer.handleWeb(createTusRequest(context));
    if (!response.ok) {
      const code = ERROR_CODE_BY_TUS_STATUS[response.status] ?? 'invalid_input';
      throw new ApiError(code, (await response.text()).trim());
    }
    return context.newResponse(null, response);
  });

  return routes;
}
