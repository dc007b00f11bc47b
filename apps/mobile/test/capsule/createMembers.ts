import { createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';

/** The title and note that the capsule factories use by default. */
export const TITLE = 'The long way home';
export const NOTE = 'We missed the last bus.';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a server with two users. By convention Mia creates a capsule and Sam receives it. */
export async function createMembers() {
  const server = await createAppServer();
  return { server, mia: await createUser(server, 'mia'), sam: await createUser(server, 'sam') };
}
