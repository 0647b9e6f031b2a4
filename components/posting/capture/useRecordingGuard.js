import { useIsFocused } from 'expo-router';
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
  const isVisible = useIsFocused() && isForeground;
  const stopRecording = useEffectEvent(onStop);

  // The system may end an app in the background, and an unfinished file cannot be played.
  useEffect(() => {
    if (phase === 'recording' && !isVisible) stopRecording();
  }, [phase, isVisible]);

  function stopOrClose() {
    if (phase === 'recording') onStop();
    if (phase === 'idle') onClose();
  }

  usePreventRemove(true, stopOrClose);
  return stopOrClose;
}
