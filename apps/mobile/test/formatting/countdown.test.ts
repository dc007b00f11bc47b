import {
  formatCompactCountdown,
  formatCountdownLabel,
  formatSpan,
  getCountdownCells,
  getCountdownParts,
  getElapsedFraction,
} from '../../src/formatting/countdown';

// Times without an offset are in the local time zone.
const NOW_MS = Date.parse('2027-01-10T12:00:00');
const ZERO_PARTS = { years: 0, days: 0, hours: 0, minutes: 0, seconds: 0 };

describe('getCountdownParts', () => {
  it.each([
    ['2052-01-10T12:00:00', { years: 25 }],
    ['2029-01-10T11:59:59', { years: 1, days: 365, hours: 23, minutes: 59, seconds: 59 }],
    ['2027-01-11T11:41:09', { hours: 23, minutes: 41, seconds: 9 }],
    ['2027-01-10T12:00:00.001', { seconds: 1 }],
    ['2027-01-10T12:00:00', {}],
    ['2026-01-01T00:00:00', {}],
  ])('splits the time until %s', (target, expectedParts) => {
    expect(getCountdownParts(NOW_MS, target)).toEqual({ ...ZERO_PARTS, ...expectedParts });
  });

  it('counts a year from 29 February to 28 February', () => {
    const parts = getCountdownParts(Date.parse('2028-02-29T12:00:00'), '2029-02-28T12:00:00');

    expect(parts).toEqual({ ...ZERO_PARTS, years: 1 });
  });
});

it.each([
  ['2028-06-01T12:00:00', ['years', 'days', 'hours', 'minutes']],
  ['2027-06-01T12:00:00', ['days', 'hours', 'minutes', 'seconds']],
])('selects the four most significant cells until %s', (target, expectedUnits) => {
  expect(getCountdownCells(NOW_MS, target).map(({ unit }) => unit)).toEqual(expectedUnits);
});

it.each([
  ['2044-01-22T12:00:00', '17y 12d'],
  ['2027-02-20T15:00:00', '41 days'],
  ['2027-01-13T16:00:00', '3d 4h'],
  ['2027-01-11T11:41:30', '23h 41m'],
  ['2027-01-10T12:41:09', '41m 09s'],
  ['2027-01-10T12:00:09', '9s'],
])('formats the compact countdown until %s as %j', (target, expectedText) => {
  expect(formatCompactCountdown(NOW_MS, target)).toBe(expectedText);
});

it.each([
  ['2044-06-01T12:00:00', 'Opens in 17 years'],
  ['2028-07-11T12:00:00', 'Opens in 18 months'],
  ['2027-02-20T15:00:00', 'Opens in 41 days'],
  ['2027-01-10T13:30:00', 'Opens in 1 hour'],
  ['2027-01-10T12:00:59', 'Opens in less than a minute'],
  ['2027-01-10T12:00:00', 'Ready to open'],
])('labels the countdown until %s as %j', (target, expectedLabel) => {
  expect(formatCountdownLabel(NOW_MS, target)).toBe(expectedLabel);
});

it.each([
  ['2027-01-10T13:00:00', '1 hour'],
  ['2027-01-11T11:58:00', '1 day'],
  ['2027-01-17T12:00:00', '1 week'],
  ['2027-02-10T12:00:00', '1 month'],
  ['2027-02-21T12:00:00', '6 weeks'],
  ['2027-07-10T12:00:00', '6 months'],
  ['2028-01-10T11:55:00', '1 year'],
  ['2052-01-10T12:00:00', '25 years'],
])('rounds the span until %s to %j', (end, expectedText) => {
  expect(formatSpan(NOW_MS, end)).toBe(expectedText);
});

it.each([
  [-5, 0],
  [255, 0.25],
  [999, 0.99],
  [1200, 1],
])('reports the elapsed fraction at %d of 1000 ms as %d', (nowMs, expectedFraction) => {
  expect(getElapsedFraction(0, 1000, nowMs)).toBe(expectedFraction);
});
