import { AccountDeletion, CodeRequest, CodeSubmission, ProfileUpdate } from '@capsule/contract';
import { Hono } from 'hono';

import { signOutOtherSessions } from '../auth/sessionService.ts';
import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readJsonBody } from '../http/requestInput.ts';
import { deleteAccount, requestAccountDeletion } from './accountDeletionService.ts';
import { changeEmail, requestEmailChange } from './emailChangeService.ts';
import { updateProfile } from './profileService.ts';

export function createAccountRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const { database, getClientAddress } = dependencies;
  const routes = new Hono<SessionEnvironment>();

  routes.get('/me', (context) => context.json({ user: context.get('session').user }));

  routes.patch('/me', async (context) => {
    const update = await readJsonBody(context, ProfileUpdate);
    const { user } = context.get('session');
    return context.json({ user: await updateProfile(database, user.id, update) });
  });

  routes.delete('/me/other-sessions', async (context) => {
    await signOutOtherSessions(dependencies, context.get('session'));
    return context.body(null, 204);
  });

  routes.post('/me/email/request-code', async (context) => {
    const { email } = await readJsonBody(context, CodeRequest);
    const session = context.get('session');
    await requestEmailChange(dependencies, session, email, getClientAddress(context));
    return context.body(null, 204);
  });

  routes.put('/me/email', async (context) => {
    const { email, code } = await readJsonBody(context, CodeSubmission);
    const session = context.get('session');
    return context.json({ user: await changeEmail(dependencies, session, email, code) });
  });

  routes.post('/me/deletion/request-code', async (context) => {
    const { user } = context.get('session');
    await requestAccountDeletion(dependencies, user, getClientAddress(context));
    return context.body(null, 204);
  });

  routes.post('/me/deletion', async (context) => {
    const deletion = await readJsonBody(context, AccountDeletion);
    await deleteAccount(dependencies, context.get('session').user, deletion);
    return context.body(null, 204);
  });

  return routes;
}
