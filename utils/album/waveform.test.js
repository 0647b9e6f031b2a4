import { resampleWaveform } from './waveform';

test('keeps the peaks when there are more samples than bars', () => {
  expect(resampleWaveform([10, 90, 40, 20], 2)).toEqual([90, 40]);
});

test('repeats samples when there are more bars than samples', () => {
  expect(resampleWaveform([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

test('is flat without samples', () => {
  expect(resampleWaveform([], 2)).toEqual([0, 0]);
});
