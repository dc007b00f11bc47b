import { Appearance } from 'react-native';

import { createAppearanceService } from '../../src/device/appearance';

jest.mock('expo-splash-screen');

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the %s appearance as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createAppearanceService().setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
