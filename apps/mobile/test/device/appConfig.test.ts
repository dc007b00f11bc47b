import type { ConfigContext } from 'expo/config';

import createConfig from '../../app.config';
import { expo as staticConfig } from '../../app.json';
import { THEME_COLORS } from '../../src/theme/colors';

describe('release configuration', () => {
  const originalEnvironment = { ...process.env };
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_SERVER_URL;
    Object.assign(process.env, originalEnvironment);
  });

  function createReleaseConfig(serverUrl: string) {
    Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: serverUrl });
    return createConfig({ config: { name: 'Memory Capsule' } } as ConfigContext);
  }

  it.each(['', 'capsule.test', 'http://capsule.test'])('refuses the server URL %j', (serverUrl) => {
    expect(() => createReleaseConfig(serverUrl)).toThrow('EXPO_PUBLIC_SERVER_URL must be');
  });

  it('accepts an https URL', () => {
    expect(createReleaseConfig('https://capsule.test').name).toBe('Memory Capsule');
  });
});

describe('the colors that app.json repeats', () => {
  const { light, dark } = THEME_COLORS;

  it.each([
    [
      'expo-splash-screen',
      { backgroundColor: light.background, dark: { backgroundColor: dark.background } },
    ],
    ['expo-notifications', { color: light.accent }],
    ['./plugins/withAndroidAccentColor', { light: light.accent, dark: dark.accent }],
  ])('match the theme in %s', (pluginName, expectedOptions) => {
    const [, options] = staticConfig.plugins.find(([name]) => name === pluginName);

    expect(options).toMatchObject(expectedOptions);
  });
});
