import * as Haptics from 'expo-haptics';
import { useCallback, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { saveScratchArea } from '../../store/scratch';
import { scratchQueued } from '../../store/syncQueue';
import { getOutline } from '../../utils/countries/outlines';
import { createGrid, getProgress } from '../../utils/scratch/grid';
import { FADE_DURATION_MS } from './Foil';

/**
 * Connects the foil of `scratch` to the store. The shared value `progress` follows the finger, and
 * `restingProgress` is its value at the end of the latest stroke.
 */
export function useScratchActions(scratch, initialLevels) {
  const dispatch = useDispatch();
  const [restingProgress, setRestingProgress] = useState(() =>
    getProgress(createGrid(getOutline(scratch.iso2), initialLevels)),
  );
  const progress = useSharedValue(restingProgress);

  const saveArea = useCallback(
    (levels) => dispatch(saveScratchArea(scratch, levels)),
    [dispatch, scratch],
  );

  const queueProgress = useCallback(
    (newProgress) => {
      setRestingProgress(newProgress);
      if (newProgress > 0) dispatch(scratchQueued({ ...scratch, progress: newProgress }));
    },
    [dispatch, scratch],
  );

  const finishScratch = useCallback(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    progress.set(withTiming(1, { duration: FADE_DURATION_MS }));
    dispatch(scratchQueued({ ...scratch, progress: 1 }));
  }, [dispatch, progress, scratch]);

  return { progress, restingProgress, saveArea, queueProgress, finishScratch };
}
