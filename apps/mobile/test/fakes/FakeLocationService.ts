import type {
  Coordinates,
  CurrentLocationResult,
  LocationService,
} from '../../src/services/location';
import type { FakePermissions } from './FakePermissions';

export class FakeLocationService implements LocationService {
  currentLocation: CurrentLocationResult = {
    status: 'located',
    coordinates: { lat: 38.7223, lng: -9.1393 },
    label: 'Lisbon, Portugal',
  };
  /** Any other label has no match. */
  readonly coordinatesByLabel = new Map<string, Coordinates>([
    ['Porto', { lat: 41.1579, lng: -8.6291 }],
  ]);

  constructor(private readonly permissions: FakePermissions) {}

  async getCurrentLocation(): Promise<CurrentLocationResult> {
    return this.permissions.findDenial('location') ?? this.currentLocation;
  }

  async geocodeLabel(label: string): Promise<Coordinates | null> {
    return this.coordinatesByLabel.get(label) ?? null;
  }
}
