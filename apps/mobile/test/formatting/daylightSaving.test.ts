import { execFileSync } from 'node:child_process';

const COUNTDOWN_MODULE_PATH = require.resolve('../../src/formatting/countdown');

/** Runs in a child process, because a Jest test cannot change the time zone of its own. */
function getCountdownPartsInNewYork(now: string, target: string) {
  const script = `
    const [modulePath, now, target] = process.argv.slice(1);
    console.log(JSON.stringify(require(modulePath).getCountdownParts(Date.parse(now), target)));
  `;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script, COUNTDOWN_MODULE_PATH, now, target],
    { env: { ...process.env, TZ: 'America/New_York' }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

it.each([
  ['a 23-hour day as one day', '2027-03-13T18:00-05:00', '2027-03-14T18:00-04:00', [1, 0, 0]],
  ['a 25-hour day as one day', '2027-11-06T18:00-04:00', '2027-11-07T18:00-05:00', [1, 0, 0]],
  ['no skipped hour', '2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00', [0, 1, 0]],
  ['into the repeated hour', '2027-11-07T01:45-04:00', '2027-11-07T01:15-05:00', [0, 0, 30]],
  ['within the repeated hour', '2027-11-07T01:10-05:00', '2027-11-07T01:15-05:00', [0, 0, 5]],
])('counts %s', (_, now, target, [days, hours, minutes]) => {
  const parts = getCountdownPartsInNewYork(now, target);

  expect(parts).toEqual({ years: 0, days, hours, minutes, seconds: 0 });
});
