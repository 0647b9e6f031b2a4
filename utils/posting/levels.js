import { resampleWaveform } from '../album/waveform';
import limits from '../api/generated/limits.json';
import { clamp } from '../numbers';

// A quiet room measures about -50 dBFS on a phone's microphone.
const SILENCE_DECIBELS = -50;
const MAX_LEVEL = 100;

/** A loudness of 0 to 100 from a meter reading in dBFS. A missing reading is silence. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS) {
  const share = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(clamp(share, 0, 1) * MAX_LEVEL);
}

/** The `waveform` of a voice memory, from the levels that were read while it was recorded. */
export function createWaveform(levels) {
  const sampleCount = Math.min(levels.length, limits.maxWaveformSamples);
  return resampleWaveform(levels, sampleCount).map(Math.round);
}
