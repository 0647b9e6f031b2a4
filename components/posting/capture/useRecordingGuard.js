import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../../../store/device';

/**
 * Finishes a recording before anything can cut it off. `phase` is 'idle', 'busy' or 'recording'.
 * Returns the handler of a back button, which Android's own back button calls too.
 */
export function useRecordingGuard({ phase, onStop, onClose }) {
  const isForeground = useSelector(selectIsForeground);
  const stopRecording = useEffectEvent(onStop);

  // The system may end an app in the background, and an unfinished file cannot be played.
  useEffect(() => {
    if (phase === 'recording' && !isForeground) stopRecording();
  }, [phase, isForeground]);

  function stopOrClose() {
    if (phase === 'recording') onStop();
    if (phase === 'idle') onClose();
  }

  usePreventRemove(true, stopOrClose);
  return stopOrClose;
}
