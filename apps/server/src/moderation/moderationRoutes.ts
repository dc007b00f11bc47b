import { ReportRequest } from '@capsule/contract';
import { Hono, type Context } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter, readJsonBody } from '../http/requestInput.ts';
import { listBlockedUsers, type BlockKey } from './blockRepository.ts';
import { blockUser, unblockUser } from './blockService.ts';
import { createReport } from './reportService.ts';

function readBlockKey(context: Context<SessionEnvironment>): BlockKey {
  return {
    blockerId: context.get('session').user.id,
    blockedId: readIdParameter(context, 'userId'),
  };
}

export function createModerationRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/blocks', async (context) => {
    const { user } = context.get('session');
    return context.json({ users: await listBlockedUsers(dependencies.database, user.id) });
  });

  routes.put('/blocks/:userId', async (context) => {
    await blockUser(dependencies, readBlockKey(context));
    return context.body(null, 204);
  });

  routes.delete('/blocks/:userId', async (context) => {
    await unblockUser(dependencies, readBlockKey(context));
    return context.body(null, 204);
  });

  routes.post('/reports', async (context) => {
    const { user } = context.get('session');
    await createReport(dependencies, user.id, await readJsonBody(context, ReportRequest));
    return context.body(null, 204);
  });

  return routes;
}
