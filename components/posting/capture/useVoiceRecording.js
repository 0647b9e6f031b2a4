import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { convertDecibelsToLevel, createWaveform } from '../../../utils/posting/levels';
import { MAX_VOICE_DURATION_SEC } from '../../../utils/posting/limits';

const METER_INTERVAL_MS = 100;
// Android writes no playable file for a recording that stops at once.
const MIN_DURATION_SEC = 0.5;
const EMPTY_METER = { durationSec: 0, levels: [] };

/**
 * Records one voice note. `phase` is 'idle', 'busy' or 'recording'. The note reaches `onRecorded`
 * however the recording ends: by the user, at the limit, by a phone call, or on unmount.
 */
export function useVoiceRecording({ onRecorded, onError }) {
  const { microphone } = useServices();
  const recorder = microphone.useMicrophone();
  const sessionRef = useRef(null);
  const [phase, setPhase] = useState('idle');
  const [meter, setMeter] = useState(EMPTY_METER);

  function reportError(message) {
    setPhase('idle');
    setMeter(EMPTY_METER);
    onError(message);
  }

  async function startRecording() {
    setPhase('busy');
    try {
      sessionRef.current = { recording: await recorder.startRecording(), ...EMPTY_METER };
      setPhase('recording');
    } catch {
      reportError("The microphone isn't available. Another app may be using it.");
    }
  }

  async function stopRecording() {
    if (!sessionRef.current) return;
    const { recording, durationSec, levels } = sessionRef.current;
    sessionRef.current = null;
    setPhase('busy');
    const file = await recording.stop().catch(() => null);
    if (durationSec < MIN_DURATION_SEC) reportError('That was too short to keep');
    else if (!file) reportError("The recording couldn't be finished. Try again.");
    else onRecorded({ ...file, kind: 'voice', durationSec, waveform: createWaveform(levels) });
  }

  const readMeter = useEffectEvent(() => {
    const session = sessionRef.current;
    if (!session) return;
    const status = session.recording.getStatus();
    // A recorder that the system has stopped reports a duration of 0.
    const recordedSec = Math.max(session.durationSec, status.durationSec);
    const newMeter = {
      durationSec: Math.min(recordedSec, MAX_VOICE_DURATION_SEC),
      levels: [...session.levels, convertDecibelsToLevel(status.decibels)],
    };
    sessionRef.current = { ...session, ...newMeter };
    setMeter(newMeter);
    if (!status.isRecording || recordedSec >= MAX_VOICE_DURATION_SEC) stopRecording();
  });

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    const intervalId = setInterval(() => readMeter(), METER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [phase]);

  // A layout effect's cleanup runs before expo-audio releases the recorder.
  const stopOnUnmount = useEffectEvent(stopRecording);
  useLayoutEffect(() => () => stopOnUnmount(), []);

  return { phase, ...meter, startRecording, stopRecording };
}
