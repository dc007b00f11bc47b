import Constants from 'expo-constants';

import { getServerUrl } from '../../src/device/serverUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setMetroHost(hostUri: string | undefined) {
  Object.assign(Constants, { expoConfig: { hostUri } });
}

describe('getServerUrl', () => {
  it('uses the configured URL without its trailing slash', () => {
    expect(getServerUrl('https://capsule.test/')).toBe('https://capsule.test');
  });

  it.each([
    ['192.168.1.20:8081', 'http://192.168.1.20:8787'],
    ['[fd00::1]:8081', 'http://[fd00::1]:8787'],
  ])('derives the URL from the Metro host %s', (hostUri, expectedUrl) => {
    setMetroHost(hostUri);

    expect(getServerUrl(undefined)).toBe(expectedUrl);
  });

  it('names the variable when there is no Metro host', () => {
    setMetroHost(undefined);

    expect(() => getServerUrl('')).toThrow('EXPO_PUBLIC_SERVER_URL');
  });
});
