/** Resamples `samples` to `sampleCount` values, keeping the peak of each interval. */
export function resampleWaveform(samples: readonly number[], sampleCount: number): number[] {
  return Array.from({ length: sampleCount }, (_, index) => {
    const startIndex = Math.floor((index * samples.length) / sampleCount);
    const endIndex = Math.floor(((index + 1) * samples.length) / sampleCount);
    return Math.max(0, ...samples.slice(startIndex, Math.max(endIndex, startIndex + 1)));
  });
}
