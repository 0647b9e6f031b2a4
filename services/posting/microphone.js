import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { PLAYBACK_AUDIO_MODE } from '../../utils/audioMode';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };

function setRecordingAllowed(allowsRecording) {
  return setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording });
}

async function startRecording(recorder) {
  try {
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await setRecordingAllowed(false);
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationSec: durationMillis / 1000, decibels: metering };
    },
    async stop() {
      // The recorder is released, and unreadable, if its component unmounts during the stop.
      const { uri } = recorder;
      await recorder.stop().finally(() => setRecordingAllowed(false));
      return { uri, contentType: 'audio/mp4' };
    },
  };
}

/** `startRecording` resolves to a recording with `getStatus` and `stop`. */
export function useMicrophone() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  // An automatic screen lock would send the app to the background and end the recording.
  useKeepAwake();
  return { startRecording: () => startRecording(recorder) };
}
