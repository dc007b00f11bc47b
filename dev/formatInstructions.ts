import { networkInterfaces } from 'node:os';

import { API_PORT, DASHBOARD_PORT, METRO_PORT, PREVIEW_PORT } from './addresses.ts';
import { DEMO_PROFILES } from './demo/profiles.ts';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export function formatInstructions(): string {
  const host = findLanAddress() ?? 'localhost';
  const { mia, sam } = DEMO_PROFILES;
  return `
  Browser preview   http://localhost:${PREVIEW_PORT}   (the first load builds the bundle)
  Dashboard         http://localhost:${DASHBOARD_PORT}   (email, pushes, clock)
  Phone             http://${host}:${METRO_PORT}   (enter it in the development build)
  API               http://${host}:${API_PORT}

  Sign in as ${mia.email}, ${sam.email} or any new address.
  The code appears here and on the dashboard.
  Ctrl-C stops everything. Delete .dev-data to reset the data and the clock.
`;
}
