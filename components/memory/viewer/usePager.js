import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeStep } from '../../../utils/album/zoom';

const ACTIVATION_RANGE = [-12, 12];
const EDGE_RESISTANCE = 0.25;
const TIMING = { duration: 220 };

/**
 * Slides a row of pages of `viewport` size. A sideways swipe calls `onStep(1 or -1)`, and a vertical
 * one `onDismiss`. `pageIndex` counts the steps taken, so it is unaffected by changes to the list.
 * Touches within `bottomInset` of the bottom are left to the controls there.
 */
export function usePager({
  viewport,
  isEnabled,
  bottomInset,
  hasPrevious,
  hasNext,
  onStep,
  onDismiss,
}) {
  const [pageIndex, setPageIndex] = useState(0);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function stepPage(step) {
    offsetX.set(withTiming(-(pageIndex + step) * viewport.width, TIMING));
    if (step === 0) return;
    setPageIndex(pageIndex + step);
    onStep(step);
  }

  const horizontalPan = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .hitSlop({ bottom: -bottomInset })
    .activeOffsetX(ACTIVATION_RANGE)
    .onChange(({ changeX, translationX }) => {
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      offsetX.set(offsetX.get() + changeX * (hasNeighbor ? 1 : EDGE_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = getSwipeStep(translationX, velocityX, viewport.width);
      const hasNeighbor = step > 0 ? hasNext : hasPrevious;
      scheduleOnRN(stepPage, isCompleted && hasNeighbor ? step : 0);
    });

  const verticalPan = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .hitSlop({ bottom: -bottomInset })
    .activeOffsetY(ACTIVATION_RANGE)
    .onChange(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && getSwipeStep(translationY, velocityY, viewport.height) !== 0) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0, TIMING));
      }
    });

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return { pageIndex, stepPage, pageStyle, gesture: Gesture.Race(horizontalPan, verticalPan) };
}
