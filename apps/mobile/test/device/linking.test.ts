import { Linking } from 'react-native';

import { linkingService } from '../../src/device/linking';
import { describeOnPlatform } from './describeOnPlatform';

const LISBON = { lat: 38.7, lng: -9.1 };

describeOnPlatform('ios', () => {
  it.each([
    [LISBON, 'https://maps.apple.com/?q=A%26B%20%28home%29&ll=38.7,-9.1'],
    [null, 'https://maps.apple.com/?q=A%26B%20%28home%29'],
  ])('opens Apple Maps for the coordinates %j', async (coordinates, expectedUrl) => {
    await linkingService.openMap('A&B (home)', coordinates);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describeOnPlatform('android', () => {
  it.each([
    [LISBON, 'geo:38.7,-9.1?q=38.7,-9.1(A%26B%20%28home%29)'],
    [null, 'geo:0,0?q=A%26B%20%28home%29'],
  ])('opens a geo URI for the coordinates %j', async (coordinates, expectedUrl) => {
    await linkingService.openMap('A&B (home)', coordinates);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});
