import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readIdParameter } from '../http/requestInput.ts';
import { deleteContact, listContacts } from './contactRepository.ts';
import { addContact } from './contactService.ts';

export function createContactRoutes(dependencies: Dependencies): Hono<SessionEnvironment> {
  const { database } = dependencies;
  const routes = new Hono<SessionEnvironment>();

  routes.get('/contacts', async (context) => {
    const { user } = context.get('session');
    return context.json({ contacts: await listContacts(database, user.id) });
  });

  routes.put('/contacts/:userId', async (context) => {
    const { user } = context.get('session');
    await addContact(dependencies, user.id, readIdParameter(context, 'userId'));
    return context.body(null, 204);
  });

  routes.delete('/contacts/:userId', async (context) => {
    const { user } = context.get('session');
    await deleteContact(database, user.id, readIdParameter(context, 'userId'));
    return context.body(null, 204);
  });

  return routes;
}
