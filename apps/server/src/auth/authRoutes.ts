import { CodeRequest, CodeSubmission } from '@capsule/contract';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { limitRequestRate } from '../http/limitRequestRate.ts';
import { readJsonBody } from '../http/requestInput.ts';
import { sendCode } from './codeService.ts';
import { requireSession } from './sessionMiddleware.ts';
import { signIn, signOut } from './sessionService.ts';

export function createAuthRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const { clock, settings, getClientAddress } = dependencies;
  const routes = new Hono<SessionEnvironment>();

  routes.use('/auth/*', limitRequestRate(clock, settings.maxRequestsPerMinute, getClientAddress));

  routes.post('/auth/request-code', async (context) => {
    const { email } = await readJsonBody(context, CodeRequest);
    await sendCode(dependencies, { email, purpose: 'sign_in' }, getClientAddress(context));
    return context.body(null, 204);
  });

  routes.post('/auth/verify-code', async (context) => {
    const { email, code } = await readJsonBody(context, CodeSubmission);
    return context.json(await signIn(dependencies, email, code));
  });

  routes.post('/auth/sign-out', requireSession(dependencies), async (context) => {
    await signOut(dependencies, context.get('session'));
    return context.body(null, 204);
  });

  return routes;
}
