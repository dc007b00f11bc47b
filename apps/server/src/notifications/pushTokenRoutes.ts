import { PushTokenRequest } from '@capsule/contract';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readJsonBody } from '../http/requestInput.ts';
import { deleteSessionPushToken } from './pushTokenRepository.ts';
import { registerPushToken } from './pushTokenService.ts';

export function createPushTokenRoutes({
  database,
}: Pick<Dependencies, 'database'>): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.post('/me/push-tokens', async (context) => {
    const request = await readJsonBody(context, PushTokenRequest);
    await registerPushToken(database, context.get('session').id, request);
    return context.body(null, 204);
  });

  routes.delete('/me/push-tokens', async (context) => {
    await deleteSessionPushToken(database, context.get('session').id);
    return context.body(null, 204);
  });

  return routes;
}
