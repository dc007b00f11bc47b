import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../services/location';
import type { LinkingService } from '../services/system';

function buildMapUrl(label: string, coordinates: Coordinates | null): string {
  // Parentheses delimit the label in a geo URI, and encodeURIComponent keeps them.
  const query = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  const point = coordinates && `${coordinates.lat},${coordinates.lng}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${query}${point ? `&ll=${point}` : ''}`;
  }
  return point ? `geo:${point}?q=${point}(${query})` : `geo:0,0?q=${query}`;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const linkingService: LinkingService = {
  openUrl,
  openSettings: () => Linking.openSettings(),
  openMap: (label, coordinates) => openUrl(buildMapUrl(label, coordinates)),
};
