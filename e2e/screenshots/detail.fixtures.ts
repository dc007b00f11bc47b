import type { Page } from '@playwright/test';

import type { CapsuleOptions } from '../../dev/client/createCapsule.ts';
import type { DevUser } from '../../dev/client/users.ts';
import type { DeviceSettings } from '../../dev/deviceStorage.ts';
import { test as base } from '../support/fixtures.ts';

interface DetailFixtures {
  members: Record<'mia' | 'sam' | 'noor', DevUser>;
  /** Creates a capsule, by default Mia's for Sam and Noor, shows it to `viewer`, and returns its id. */
  showCapsule: (
    viewer: DevUser,
    options?: Partial<CapsuleOptions>,
    settings?: Partial<DeviceSettings>,
  ) => Promise<string>;
  /** Keeps `member` present in the capsule until the test ends. */
  connectMember: (member: DevUser, capsuleId: string) => Promise<void>;
}

export const test = base.extend<DetailFixtures>({
  members: async ({ server }, use) => {
    await use({
      mia: await server.createUser('mia'),
      sam: await server.createUser('sam'),
      noor: await server.createUser('noor'),
    });
  },

  showCapsule: async ({ server, phone, members: { mia, sam, noor } }, use) => {
    await use(async (viewer, options, settings) => {
      const { id } = await server.createCapsule({
        creator: mia,
        recipients: [sam, noor],
        ...options,
      });
      await phone.launch({ user: viewer, path: `/capsule/${id}`, settings });
      return id;
    });
  },

  connectMember: async ({}, use) => {
    const responses: Response[] = [];
    await use(async ({ api }, capsuleId) => {
      responses.push(await api.sendRequest('GET', `/capsules/${capsuleId}/events`));
    });
    for (const { body } of responses) await body?.cancel();
  },
});

export async function scrollToComposer(page: Page): Promise<void> {
  await page
    .getByRole('textbox', { name: 'Reply' })
    .evaluate((input) => input.scrollIntoView({ block: 'start' }));
}
