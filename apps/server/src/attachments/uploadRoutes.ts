import type { ErrorCode } from '@capsule/contract';
import type { Server } from '@tus/server';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter } from '../http/requestInput.ts';
import { UPLOAD_PATH } from './createTusServer.ts';
import { admitChunk, authorizeUpload } from './uploadService.ts';

const ERROR_CODE_BY_TUS_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'upload_offset_mismatch',
  413: 'file_too_large',
  500: 'internal_error',
};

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

    const response = await tusServer.handleWeb(context.req.raw);
    if (!response.ok) {
      const code = ERROR_CODE_BY_TUS_STATUS[response.status] ?? 'invalid_input';
      throw new ApiError(code, (await response.text()).trim());
    }
    return context.newResponse(null, response);
  });

  return routes;
}
