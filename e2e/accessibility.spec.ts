import { expect, test } from './support/fixtures.ts';
import { listControls, type Control } from './support/listControls.ts';
import { SCREEN_TOURS } from './support/screenTours.ts';

const MIN_TARGET_SIZE = 44;

function isAccessible({ role, name, width, height }: Control) {
  return role !== '' && name !== '' && Math.min(width, height) >= MIN_TARGET_SIZE;
}

for (const [area, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`${area}: every control has a role, a name and a 44 pt target`, async ({
    server,
    phone,
    page,
  }) => {
    async function inspectScreen(screenName: string) {
      const controls = await listControls(page);
      const inaccessibleControls = controls.filter((control) => !isAccessible(control));

      expect.soft(controls, screenName).not.toEqual([]);
      expect.soft(inaccessibleControls, screenName).toEqual([]);
    }

    await visitScreens({ server, phone, page, inspectScreen });
  });
}
