import type { Capsule } from '@capsule/contract';

import { createCapsule, type CapsuleOptions } from '../../dev/client/createCapsule.ts';
import { createUser, receiveCode, type DevUser, type UserProfile } from '../../dev/client/users.ts';
import { DEMO_PROFILES, type DemoUserName } from '../../dev/demo/profiles.ts';
import { seedDemoData, type DemoData } from '../../dev/demo/seedDemoData.ts';
import type { DevServer } from '../../dev/startDevServer.ts';

export interface TestServer extends DevServer {
  /** Takes a demo user's name, such as `mia`, or a profile. */
  createUser: (profile: DemoUserName | UserProfile) => Promise<DevUser>;
  createCapsule: (options: CapsuleOptions) => Promise<Capsule>;
  seedDemoData: () => Promise<DemoData>;
  /** Runs `requestCode` and returns the code that the server then emails to `email`. */
  receiveCode: (email: string, requestCode: () => Promise<unknown>) => Promise<string>;
}

export function createTestServer(server: DevServer): TestServer {
  return {
    ...server,
    createUser: (profile) =>
      createUser(server, typeof profile === 'string' ? DEMO_PROFILES[profile] : profile),
    createCapsule: (options) => createCapsule(server, options),
    seedDemoData: () => seedDemoData(server),
    receiveCode: (email, requestCode) => receiveCode(server, email, requestCode),
  };
}
