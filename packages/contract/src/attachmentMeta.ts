import { type } from 'arktype';

import { MAX_LABEL_LENGTH, MAX_LINK_LENGTH, MAX_WAVEFORM_SAMPLE_COUNT } from './limits.ts';
import { defineLine, Timestamp } from './primitives.ts';

export const Latitude = type('-90 <= number <= 90');
export const Longitude = type('-180 <= number <= 180');
export const Label = defineLine(1, MAX_LABEL_LENGTH);

export const MusicLink = type('string.url')
  .atMostLength(MAX_LINK_LENGTH)
  .narrow((link, context) => /^https?:\/\//i.test(link) || context.mustBe('an http or https URL'));

/** `lat` and `lng` are null when a typed label could not be geocoded. */
export const LocationMeta = type({
  lat: Latitude.or('null'),
  lng: Longitude.or('null'),
  label: Label,
  '+': 'delete',
});
export type LocationMeta = typeof LocationMeta.infer;

export const MusicMeta = type({
  title: Label,
  artist: defineLine(0, MAX_LABEL_LENGTH).default(''),
  link: type('string.trim').pipe(MusicLink).or('null').default(null),
  '+': 'delete',
});
export type MusicMeta = typeof MusicMeta.infer;

const weatherFields = {
  tempC: '-90 <= number <= 60',
  windKmh: '0 <= number <= 500',
  /** WMO weather interpretation code. */
  code: '0 <= number.integer <= 99',
  observedAt: Timestamp,
  source: "'normals' | 'live' | 'manual'",
} as const;

/** `condition` is the name of `code`. */
export const Weather = type({ ...weatherFields, condition: Label });
export type Weather = typeof Weather.infer;

export const WeatherResponse = type({ weather: Weather });

export const WeatherMeta = type({
  ...weatherFields,
  'condition?': Label,
  lat: Latitude,
  lng: Longitude,
  '+': 'delete',
});
export type WeatherMeta = typeof WeatherMeta.infer;

/** Meta of an uploaded kind. The phone supplies `waveform`; the server measures the dimensions. */
export const MediaMeta = type({
  'waveform?': type('0 <= number <= 1').array().atMostLength(MAX_WAVEFORM_SAMPLE_COUNT),
  'width?': 'number.integer > 0',
  'height?': 'number.integer > 0',
  '+': 'delete',
});
export type MediaMeta = typeof MediaMeta.infer;
