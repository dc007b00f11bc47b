import { ExportRequest } from '@capsule/contract';
import { Hono } from 'hono';

import type { SessionEnvironment } from '../http/environment.ts';
import { getViewer } from '../http/getViewer.ts';
import { readJsonBody } from '../http/requestInput.ts';
import { formatContentDisposition } from '../media/createFileResponse.ts';
import { toWebStream } from '../media/toWebStream.ts';
import {
  createExportUrl,
  EXPORT_DOWNLOAD_PATH,
  getArchive,
  type ExportDependencies,
} from './exportService.ts';

const ZIP_MIME_TYPE = 'application/zip';

export function createExportRoutes(dependencies: ExportDependencies): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.post('/me/export', async (context) => {
    const request = await readJsonBody(context, ExportRequest);
    const url = await createExportUrl(dependencies, getViewer(dependencies, context), request);
    return context.json({ url });
  });

  return routes;
}

/** The signed link. The token in the query replaces the Bearer token. */
export function createExportDownloadRoutes(
  dependencies: ExportDependencies,
): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get(EXPORT_DOWNLOAD_PATH, async (context) => {
    const archive = await getArchive(dependencies, context.req.query('token') ?? '');
    const { fileName } = archive;
    const headers = {
      'Content-Type': ZIP_MIME_TYPE,
      'Content-Disposition': formatContentDisposition({ fileName, mimeType: ZIP_MIME_TYPE }),
      // Without it, nginx spools the archive to its own disk.
      'X-Accel-Buffering': 'no',
    };
    // Hono drops the body of a HEAD response without closing it.
    const body = context.req.method === 'HEAD' ? null : toWebStream(archive.openStream());
    return context.newResponse(body, { headers });
  });

  return routes;
}
