import weatherCodes from '../../../server/data/weather-codes.json';
import { WEATHER_CONDITIONS } from '../../src/features/attachments/cards/weatherConditions';
import { resampleWaveform } from '../../src/features/attachments/playback/waveformSamples';
import { getColumnCount } from '../../src/features/attachments/viewer/gridLayout';

it('has a condition for each of the server’s weather codes', () => {
  const codes = WEATHER_CONDITIONS.flatMap((condition) => condition.codes).map(String);

  expect(codes.sort()).toEqual(Object.keys(weatherCodes).sort());
});

it.each([[[1]], [[2, 2]], [[3, 3, 3]], [[2, 2, 2, 2]], [[2, 2, 3, 3, 3]], [[2, 2, 2, 2, 3, 3, 3]]])(
  'fills every grid row with the column counts %j',
  (expectedCounts) => {
    const counts = expectedCounts.map((_, index) => getColumnCount(index, expectedCounts.length));

    expect(counts).toEqual(expectedCounts);
  },
);

it.each([
  [
    [0.1, 0.9, 0.4, 0.2],
    [0.9, 0.4],
  ],
  [[0.3], [0.3, 0.3]],
  [[], [0, 0]],
])('resamples the waveform %j to %j', (samples, expectedSamples) => {
  expect(resampleWaveform(samples, 2)).toEqual(expectedSamples);
});
