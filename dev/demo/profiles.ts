import type { UserProfile } from '../client/users.ts';

export const DEMO_PROFILES = {
  mia: { email: 'mia@example.com', handle: 'mia', displayName: 'Mia Duarte' },
  sam: { email: 'sam@example.com', handle: 'sam_o', displayName: 'Sam Okafor' },
  noor: { email: 'noor@example.com', handle: 'noor', displayName: 'Noor Haddad' },
  jonas: { email: 'jonas@example.com', handle: 'jonas_b', displayName: 'Jonas Berg' },
  amara: { email: 'amara@example.com', handle: 'amara', displayName: 'Amara Obi' },
  ren: { email: 'ren@example.com', handle: 'ren_s', displayName: 'Ren Sato' },
} satisfies Record<string, UserProfile>;

export type DemoUserName = keyof typeof DEMO_PROFILES;
