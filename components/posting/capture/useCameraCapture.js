import { useEffect, useRef, useState } from 'react';
import { MAX_CAPTURE_DURATION_SEC } from '../../../utils/posting/limits';

const TIMER_INTERVAL_MS = 250;

function getElapsedSec(startTime, endTime) {
  return Math.min((endTime - startTime) / 1000, MAX_CAPTURE_DURATION_SEC);
}

/** Drives the CameraPreview in `cameraRef`. `phase` is 'idle', 'busy' or 'recording'. */
export function useCameraCapture({ cameraRef, onCaptured, onError }) {
  const [phase, setPhase] = useState('idle');
  const [durationSec, setDurationSec] = useState(0);
  // A recording that is stopped in the background may resolve only when the user returns.
  const stopTimeRef = useRef(null);

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    const startTime = Date.now();
    const updateTimer = () => setDurationSec(getElapsedSec(startTime, Date.now()));
    const intervalId = setInterval(updateTimer, TIMER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [phase]);

  async function takePhoto() {
    setPhase('busy');
    try {
      onCaptured({ ...(await cameraRef.current.takePhoto()), kind: 'photo' });
    } catch {
      onError("The photo couldn't be taken. Try again.");
    }
    setPhase('idle');
  }

  async function recordVideo() {
    const startTime = Date.now();
    stopTimeRef.current = null;
    setPhase('recording');
    try {
      const file = await cameraRef.current.recordVideo({
        maxDurationSec: MAX_CAPTURE_DURATION_SEC,
      });
      const recordedSec = getElapsedSec(startTime, stopTimeRef.current ?? Date.now());
      onCaptured({ ...file, kind: 'video', durationSec: recordedSec });
    } catch {
      onError("The video couldn't be recorded. Try again.");
    }
    setPhase('idle');
    setDurationSec(0);
  }

  function stopRecording() {
    stopTimeRef.current = Date.now();
    cameraRef.current.stopRecording();
  }

  return { phase, durationSec, takePhoto, recordVideo, stopRecording };
}
