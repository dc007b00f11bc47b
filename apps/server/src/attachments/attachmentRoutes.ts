import { AttachmentRequest, MAX_POSTER_SIZE_BYTES } from '@capsule/contract';
import { Hono, type Context } from 'hono';

import { readMemberKey } from '../capsules/readMemberKey.ts';
import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { getViewer } from '../http/getViewer.ts';
import { readBody, readIdParameter, readJsonBody } from '../http/requestInput.ts';
import type { AttachmentKey } from './attachmentAccess.ts';
import type { AttachmentFileStore } from './AttachmentFileStore.ts';
import { createCapsuleUrlBuilder, getAttachment, getCapsuleContent } from './contentService.ts';
import { UPLOAD_PATH } from './createTusServer.ts';
import { deleteAttachment, saveAttachment } from './draftAttachmentService.ts';
import { mapAttachment } from './mapAttachment.ts';
import { savePoster } from './posterService.ts';

const ATTACHMENT_PATH = '/capsules/:capsuleId/attachments/:attachmentId';

function readAttachmentKey(context: Context<SessionEnvironment>): AttachmentKey {
  return { ...readMemberKey(context), attachmentId: readIdParameter(context, 'attachmentId') };
}

export function createAttachmentRoutes(
  dependencies: Dependencies & { fileStore: AttachmentFileStore },
): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/capsules/:capsuleId/content', async (context) => {
    const viewer = getViewer(dependencies, context);
    const { capsuleId } = readMemberKey(context);
    return context.json(await getCapsuleContent(dependencies, viewer, capsuleId));
  });

  routes.get(ATTACHMENT_PATH, async (context) => {
    const viewer = getViewer(dependencies, context);
    const attachment = await getAttachment(dependencies, viewer, readAttachmentKey(context));
    return context.json({ attachment });
  });

  routes.put(ATTACHMENT_PATH, async (context) => {
    const key = readAttachmentKey(context);
    const request = await readJsonBody(context, AttachmentRequest);
    const row = await saveAttachment(dependencies, key, request);

    const viewer = getViewer(dependencies, context);
    const draft = { capsuleId: key.capsuleId, status: 'draft' } as const;
    return context.json({
      attachment: mapAttachment(row, await createCapsuleUrlBuilder(dependencies, viewer, draft)),
      uploadUrl: row.uploadId && `${viewer.baseUrl}${UPLOAD_PATH}/${row.uploadId}`,
    });
  });

  routes.delete(ATTACHMENT_PATH, async (context) => {
    await deleteAttachment(dependencies.database, readAttachmentKey(context));
    return context.body(null, 204);
  });

  routes.put(`${ATTACHMENT_PATH}/poster`, async (context) => {
    const key = readAttachmentKey(context);
    await savePoster(dependencies, key, await readBody(context, MAX_POSTER_SIZE_BYTES));
    return context.body(null, 204);
  });

  return routes;
}
