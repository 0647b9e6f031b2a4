import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

let stopActivePlayback = null;

function setActivePlayback(stopPlayback) {
  if (stopActivePlayback !== stopPlayback) stopActivePlayback?.();
  stopActivePlayback = stopPlayback;
}

/** A player's on/off state. It turns off when another player starts or its screen loses focus. */
export function useExclusivePlayback() {
  const [isPlaying, setIsPlaying] = useState(false);
  const stopPlayback = useCallback(() => setIsPlaying(false), []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function startPlayback() {
    setActivePlayback(stopPlayback);
    setIsPlaying(true);
  }

  return { isPlaying, startPlayback, stopPlayback };
}
