import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../utils/theme';
import ListRow from '../ListRow';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const TIMING = { duration: 160 };

const TRACK_STYLE = { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADIUS.pill };
const THUMB_STYLE = {
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: RADIUS.pill,
  backgroundColor: '#FFFFFF',
  boxShadow: '0px 1px 3px rgba(0, 0, 0, 0.25)',
};

/** A ListRow that is a switch as a whole. */
export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.accent : colors.switchTrack;
  const animatedTrackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TIMING),
  }));
  const animatedThumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Animated.View style={[TRACK_STYLE, animatedTrackStyle]}>
          <Animated.View style={[THUMB_STYLE, animatedThumbStyle]} />
        </Animated.View>
      }
      {...rowProps}
    />
  );
}
