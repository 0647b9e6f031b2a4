/** Resizes `samples` to `barCount` values. Each bar takes the peak of the samples that it spans. */
export function resampleWaveform(samples, barCount) {
  return Array.from({ length: barCount }, (_value, barIndex) => {
    const startIndex = Math.floor((barIndex * samples.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * samples.length) / barCount);
    return Math.max(0, ...samples.slice(startIndex, Math.max(endIndex, startIndex + 1)));
  });
}
