import type { LocationMeta } from '@capsule/contract';

import type { Coordinates } from '../../../services/location';

export function getCoordinates({ lat, lng }: LocationMeta): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
