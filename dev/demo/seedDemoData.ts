import type { Capsule } from '@capsule/contract';

import { createCapsule } from '../client/createCapsule.ts';
import { addContacts, createUser, type DevUser } from '../client/users.ts';
import type { DevServer } from '../startDevServer.ts';
import { DEMO_PROFILES, type DemoUserName } from './profiles.ts';
import { defineUnlockedCapsules } from './unlockedCapsules.ts';
import { defineWaitingCapsules } from './waitingCapsules.ts';

export type DemoUsers = Record<DemoUserName, DevUser>;

export interface DemoData extends DemoUsers {
  getCapsule: (title: string) => Capsule;
}

/** Creates six users who share capsules in every status. Mia is a member of all of them. */
export async function seedDemoData(server: DevServer): Promise<DemoData> {
  const users = await createDemoUsers(server);
  const definitions = [
    ...(await defineUnlockedCapsules(users)),
    ...(await defineWaitingCapsules(users)),
  ];
  const capsules: Capsule[] = [];
  for (const definition of definitions) capsules.push(await createCapsule(server, definition));

  function getCapsule(title: string): Capsule {
    const capsule = capsules.find((candidate) => candidate.title === title);
    if (!capsule) throw new Error(`No demo capsule has the title "${title}"`);
    return capsule;
  }
  return { ...users, getCapsule };
}

/** Creates the six users, each with the other five as contacts. */
export async function createDemoUsers(server: DevServer): Promise<DemoUsers> {
  const entries = await Promise.all(
    Object.entries(DEMO_PROFILES).map(
      async ([name, profile]) => [name, await createUser(server, profile)] as const,
    ),
  );
  const users = entries.map(([, user]) => user);
  for (const user of users) {
    const otherUsers = users.filter((other) => other !== user);
    await addContacts(user, otherUsers);
  }
  return Object.fromEntries(entries) as DemoUsers;
}
