import { screen } from '@testing-library/react-native';

import { createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Longer than the query client's retry delays combined. */
export const RETRY_PERIOD_MS = 10_000;

export async function createLibraryFixture() {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia', 'Mia Duarte');
  const sam = await createUser(server, 'sam', 'Sam Okafor');
  return { server, mia, sam };
}

/** A row's accessible name starts with its title and a period. */
export function findRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}\\.`) });
}
