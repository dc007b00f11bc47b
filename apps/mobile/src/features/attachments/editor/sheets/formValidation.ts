import {
  Label,
  MAX_LABEL_LENGTH,
  MusicLink,
  MusicMeta,
  normalizeLine,
  WeatherMeta,
} from '@capsule/contract';
import { type } from 'arktype';

import { convertToCelsius } from '../../../../formatting/units';
import type { LocalePreferences } from '../../../../services/system';

export const LABEL_TOO_LONG_MESSAGE = `Keep it to ${MAX_LABEL_LENGTH} characters.`;

export type MusicFields = Record<keyof MusicMeta, string>;
export type MusicErrors = Partial<MusicFields>;

/**
 * Accepts a link without its scheme, or inside the sentence that a music app shares it in.
 * Returns null for anything else, including a link with another scheme.
 */
export function parseMusicLink(text: string): string | null {
  const candidate = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text.trim()}`;
  // React Native's URL class accepts almost any string, so the host is checked here.
  const hasHostName = /^https?:\/\/[^\s/:@?#.]+(\.[^\s/:@?#.]+)+(:\d+)?([/?#]\S*)?$/i.test(
    candidate,
  );
  const link = candidate.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return hasHostName && MusicLink.allows(link) ? link : null;
}

export function parseMusicFields(fields: MusicFields): {
  music: MusicMeta | null;
  errors: MusicErrors;
} {
  const errors: MusicErrors = {};
  const link = parseMusicLink(fields.link);
  if (link === null && fields.link.trim() !== '') {
    errors.link = 'That isn’t a web link. Copy it again from your music app.';
  }
  if (Label(fields.title) instanceof type.errors) {
    errors.title = normalizeLine(fields.title) ? LABEL_TOO_LONG_MESSAGE : 'Add the song’s title.';
  }
  if (MusicMeta.get('artist')(fields.artist) instanceof type.errors) {
    errors.artist = LABEL_TOO_LONG_MESSAGE;
  }
  const isValid = Object.keys(errors).length === 0;
  return { music: isValid ? MusicMeta.assert({ ...fields, link }) : null, errors };
}

/** Accepts a decimal comma, a typographic minus and a degree sign. Returns Celsius, or null. */
export function parseTemperature(
  text: string,
  unit: LocalePreferences['temperatureUnit'],
): number | null {
  const numeral = text.replace(/[\s°]/g, '').replace(',', '.').replace(/[−–]/, '-');
  if (!/^[-+]?\d+(\.\d*)?$/.test(numeral)) return null;
  const tempC = Number(convertToCelsius(Number(numeral), unit).toFixed(1));
  return WeatherMeta.get('tempC').allows(tempC) ? tempC : null;
}
