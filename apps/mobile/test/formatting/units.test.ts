import { convertToCelsius, formatByteSize, formatDuration } from '../../src/formatting/units';

it.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1536, '1.5 KB'],
  [184 * 1024, '184 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [25 * 1024 * 1024, '25 MB'],
  [20 * 1024 ** 3, '20 GB'],
])('formats %d bytes as %j', (sizeBytes, expectedText) => {
  expect(formatByteSize(sizeBytes)).toBe(expectedText);
});

it.each([
  [-1, '0:00'],
  [7, '0:07'],
  [59.9, '0:59'],
  [600, '10:00'],
])('formats %d seconds as %j', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});

it('converts Fahrenheit to Celsius', () => {
  expect(convertToCelsius(68, 'fahrenheit')).toBe(20);
});
