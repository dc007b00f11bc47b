import { findUnlockTimeError } from '../src/index.ts';

it.each([
  ['2027-01-10T12:00:00Z', '2027-01-10T12:59:59.999Z', 'unlock_too_soon'],
  ['2027-01-10T12:00:00Z', '2027-01-10T13:00:00.000Z', null],
  ['2027-01-10T12:00:00Z', '2052-01-10T12:00:00.000Z', null],
  ['2027-01-10T12:00:00Z', '2052-01-10T12:00:00.001Z', 'unlock_too_far'],
  ['2028-02-29T12:00:00Z', '2053-03-01T12:00:00.000Z', null],
])('at %s, finds for %s the error %s', (serverTime, unlockAt, expectedError) => {
  expect(findUnlockTimeError(Date.parse(unlockAt), Date.parse(serverTime))).toBe(expectedError);
});
