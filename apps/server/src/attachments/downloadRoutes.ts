import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter } from '../http/requestInput.ts';
import { createFileResponse } from '../media/createFileResponse.ts';
import { THUMBNAIL_PATH_SEGMENT } from '../media/MediaLinkSigner.ts';
import { authorizeDownload } from './downloadService.ts';

/** Signed links. The token in the query replaces the Bearer token. */
export function createDownloadRoutes(
  dependencies: Pick<Dependencies, 'database' | 'mediaLinkSigner' | 'mediaStore'>,
): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/media/:attachmentId/:pathSegment', async (context) => {
    const file = await authorizeDownload(dependencies, {
      token: context.req.query('token') ?? '',
      attachmentId: readIdParameter(context, 'attachmentId'),
      isThumbnail: context.req.param('pathSegment') === THUMBNAIL_PATH_SEGMENT,
    });
    const response = await createFileResponse(context.req.raw, file, dependencies.mediaStore);
    return context.newResponse(response.body, response);
  });

  return routes;
}
