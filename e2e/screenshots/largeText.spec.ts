import { captureState } from '../support/captureState.ts';
import { test } from '../support/fixtures.ts';
import { SCREEN_TOURS } from '../support/screenTours.ts';
import { simulateFontScale } from '../support/simulateFontScale.ts';

for (const [area, visitScreens] of Object.entries(SCREEN_TOURS)) {
  test(`${area} at 200% text`, async ({ server, phone, page }) => {
    await simulateFontScale(page, 2);
    const inspectScreen = (name: string) => captureState(page, `large-text/${name}`);

    await visitScreens({ server, phone, page, inspectScreen });
  });
}
