import { CapsuleListQuery, DraftRequest, SavedRequest, SealRequest } from '@capsule/contract';
import { Hono, type Context } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { getViewer } from '../http/getViewer.ts';
import { readJsonBody, readQuery } from '../http/requestInput.ts';
import { cancelCapsule } from './cancelService.ts';
import { deleteDraft, saveDraft } from './draftService.ts';
import { getCapsule, listCapsules } from './libraryService.ts';
import { leaveCapsule, openCapsule, setCapsuleSaved } from './memberService.ts';
import { readMemberKey } from './readMemberKey.ts';
import { sealCapsule } from './sealService.ts';

export function createCapsuleRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const { database } = dependencies;
  const routes = new Hono<SessionEnvironment>();

  async function respondWithCapsule(
    context: Context<SessionEnvironment>,
    capsuleId: string,
  ): Promise<Response> {
    const viewer = getViewer(dependencies, context);
    return context.json({ capsule: await getCapsule(dependencies, viewer, capsuleId) });
  }

  routes.get('/capsules', async (context) => {
    const query = readQuery(context, CapsuleListQuery);
    return context.json(await listCapsules(dependencies, getViewer(dependencies, context), query));
  });

  routes.post('/capsules', async (context) => {
    const draft = await readJsonBody(context, DraftRequest);
    await saveDraft(dependencies, context.get('session').user.id, draft);
    return respondWithCapsule(context, draft.id);
  });

  routes.get('/capsules/:capsuleId', (context) =>
    respondWithCapsule(context, readMemberKey(context).capsuleId),
  );

  routes.delete('/capsules/:capsuleId', async (context) => {
    await deleteDraft(database, readMemberKey(context));
    return context.body(null, 204);
  });

  routes.post('/capsules/:capsuleId/seal', async (context) => {
    const key = readMemberKey(context);
    await sealCapsule(dependencies, key, await readJsonBody(context, SealRequest));
    return respondWithCapsule(context, key.capsuleId);
  });

  routes.post('/capsules/:capsuleId/cancel', async (context) => {
    const key = readMemberKey(context);
    await cancelCapsule(dependencies, key);
    return respondWithCapsule(context, key.capsuleId);
  });

  routes.post('/capsules/:capsuleId/open', async (context) => {
    const key = readMemberKey(context);
    await openCapsule(dependencies, key);
    return respondWithCapsule(context, key.capsuleId);
  });

  routes.post('/capsules/:capsuleId/leave', async (context) => {
    await leaveCapsule(dependencies, readMemberKey(context));
    return context.body(null, 204);
  });

  routes.put('/members/:capsuleId/saved', async (context) => {
    const { saved } = await readJsonBody(context, SavedRequest);
    await setCapsuleSaved(database, readMemberKey(context), saved);
    return context.body(null, 204);
  });

  return routes;
}
