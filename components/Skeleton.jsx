import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useTheme } from '../utils/theme';

/** A pulsing placeholder. `style` gives it the size of the content that is loading. */
export default function Skeleton({ style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  const baseStyle = { borderRadius: RADIUS.medium, backgroundColor: colors.surfaceSecondary };
  return <Animated.View aria-hidden style={[baseStyle, style, animatedStyle]} />;
}
