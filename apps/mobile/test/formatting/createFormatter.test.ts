import { createFormatter } from '../../src/formatting/createFormatter';
import type { LocalePreferences } from '../../src/services/system';

const EVENING = new Date(2028, 0, 10, 18, 0);

function createTestFormatter(overrides: Partial<LocalePreferences> = {}) {
  return createFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    temperatureUnit: 'celsius',
    measurementSystem: 'metric',
    ...overrides,
  });
}

it.each([
  ['en-GB', '10 January 2028'],
  ['en-US', 'January 10, 2028'],
  ['ja-JP', '2028年1月10日'],
])('orders a date for %s', (languageTag, expectedText) => {
  expect(createTestFormatter({ languageTag }).formatDate(EVENING)).toBe(expectedText);
});

it.each([
  ['en-US', true, /^18:00$/],
  ['en-GB', false, /^6:00\spm$/],
])('prefers the clock setting to the default of %s', (languageTag, uses24HourClock, expected) => {
  const formatter = createTestFormatter({ languageTag, uses24HourClock });

  expect(formatter.formatTime(EVENING)).toMatch(expected);
});

it('writes the hour after midnight as 00 on a 24-hour clock', () => {
  const formatter = createTestFormatter({ languageTag: 'en-US' });

  expect(formatter.formatTime(new Date(2028, 0, 10, 0, 5))).toBe('00:05');
});

it.each([
  [new Date(2028, 0, 10, 23), '18:00'],
  [new Date(2028, 5, 1), '10 Jan, 18:00'],
  [new Date(2029, 0, 10), '10 Jan 2028, 18:00'],
])('includes in a timestamp only the date parts that differ from %s', (now, expectedText) => {
  expect(createTestFormatter().formatTimestamp(EVENING, now.getTime())).toBe(expectedText);
});

it.each([
  [22.4, 'celsius', '22°'],
  [22.4, 'fahrenheit', '72°'],
  [-0.3, 'celsius', '0°'],
] as const)('formats %d °C in %s as %j', (tempC, temperatureUnit, expectedText) => {
  expect(createTestFormatter({ temperatureUnit }).formatTemperature(tempC)).toBe(expectedText);
});

it.each([
  ['metric', '11 km/h'],
  ['imperial', '7 mph'],
] as const)('formats a wind speed in %s units', (measurementSystem, expectedText) => {
  expect(createTestFormatter({ measurementSystem }).formatWindSpeed(11.2)).toBe(expectedText);
});
