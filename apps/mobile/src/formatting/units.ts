import type { LocalePreferences } from '../services/system';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const BYTE_UNIT_FACTOR = 1024;

type TemperatureUnit = LocalePreferences['temperatureUnit'];

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatByteSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= BYTE_UNIT_FACTOR && unitIndex < BYTE_UNITS.length - 1) {
    size /= BYTE_UNIT_FACTOR;
    unitIndex += 1;
  }
  const roundedSize = size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
  return `${roundedSize} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats as m:ss, dropping fractions of a second. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? (tempC * 9) / 5 + 32 : tempC;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? ((temperature - 32) * 5) / 9 : temperature;
}
