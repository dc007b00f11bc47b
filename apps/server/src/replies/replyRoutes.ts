import { ReplyRequest } from '@capsule/contract';
import { Hono } from 'hono';

import { readMemberKey } from '../capsules/readMemberKey.ts';
import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter, readJsonBody } from '../http/requestInput.ts';
import { deleteReply, listReplies, saveReply } from './replyService.ts';

export function createReplyRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/capsules/:capsuleId/replies', async (context) =>
    context.json({ replies: await listReplies(dependencies.database, readMemberKey(context)) }),
  );

  routes.put('/capsules/:capsuleId/replies/:replyId', async (context) => {
    const key = readMemberKey(context);
    const id = readIdParameter(context, 'replyId');
    const { text } = await readJsonBody(context, ReplyRequest);
    return context.json({ reply: await saveReply(dependencies, key, { id, text }) });
  });

  routes.delete('/capsules/:capsuleId/replies/:replyId', async (context) => {
    await deleteReply(dependencies, readMemberKey(context), readIdParameter(context, 'replyId'));
    return context.body(null, 204);
  });

  return routes;
}
