import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const PLAYBACK_MODE = {
  allowsRecording: false,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};

let recorder;
const startRecording = () => renderHook(useMicrophone).result.current.startRecording();

beforeEach(() => {
  recorder = {
    uri: 'file:///voice.m4a',
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -20 }),
  };
  useAudioRecorder.mockReturnValue(recorder);
});

test('records AAC with metering, also in silent mode', async () => {
  await startRecording();
  expect(useAudioRecorder).toHaveBeenCalledWith({ extension: '.m4a', isMeteringEnabled: true });
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  expect(recorder.record).toHaveBeenCalled();
});

test('keeps the screen awake', async () => {
  await startRecording();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('reports the duration in seconds and the level in decibels', async () => {
  const recording = await startRecording();
  expect(recording.getStatus()).toEqual({ isRecording: true, durationSec: 1.5, decibels: -20 });
});

test('returns the file and restores the playback mode on stopping', async () => {
  const recording = await startRecording();
  expect(await recording.stop()).toEqual({ uri: 'file:///voice.m4a', contentType: 'audio/mp4' });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('restores the playback mode when the recorder cannot start', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('busy'));
  await expect(startRecording()).rejects.toThrow('busy');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});
