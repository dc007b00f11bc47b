import { createTestServer } from './createTestServer.ts';
import { CAPSULE_FACTORY_BY_STATUS, createUser } from './factories.ts';

/** Returns a new server with one capsule from Mia to Leo and Ana. */
export async function createSharedCapsule(status: keyof typeof CAPSULE_FACTORY_BY_STATUS) {
  const server = await createTestServer();
  const mia = await createUser(server, 'mia');
  const leo = await createUser(server, 'leo');
  const ana = await createUser(server, 'ana');
  const capsule = await CAPSULE_FACTORY_BY_STATUS[status](server, mia, { recipients: [leo, ana] });
  return { server, mia, leo, ana, capsule, capsulePath: `/capsules/${capsule.id}` };
}
