import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatDuration } from '../../utils/dates';
import { clamp } from '../../utils/numbers';
import { toWholePercent } from '../../utils/text';

const STEP_SEC_BY_ACTION = { increment: 5, decrement: -5 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_SEC_BY_ACTION).map((name) => ({ name }));

/** Turns a tap on its children, or a screen reader's adjustment, into `onSeek(positionSec)`. */
export default function SeekArea({ positionSec, durationSec, onSeek, style, children }) {
  const [width, setWidth] = useState(1);
  const seekTo = (targetSec) => onSeek(clamp(targetSec, 0, durationSec));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => seekTo((x / width) * durationSec));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={toWholePercent(durationSec ? clamp(positionSec / durationSec, 0, 1) : 0)}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionSec + STEP_SEC_BY_ACTION[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
