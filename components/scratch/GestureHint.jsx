import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { GRID_SIZE, getOutline } from '../../utils/countries/outlines';
import { FLOATING_SHADOW } from '../../utils/theme';
import Icon from '../Icon';

const SIZE = 48;
const DELAY_MS = 1200;
const DURATION_MS = 2400;
const CYCLE_COUNT = 3;
const AMPLITUDE = 30;

/** Animates the gesture once over untouched foil, unless the user has started by then. */
export default function GestureHint({ iso2, size, progress }) {
  const { anchor } = getOutline(iso2);
  const time = useSharedValue(0);

  useEffect(() => {
    const animation = withTiming(1, { duration: DURATION_MS, easing: Easing.linear });
    time.set(withDelay(DELAY_MS, animation));
  }, [time]);

  useAnimatedReaction(
    () => progress.get() > 0,
    (hasStarted) => {
      if (!hasStarted) return;
      cancelAnimation(time);
      time.set(1);
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const offset = AMPLITUDE * Math.sin(2 * Math.PI * CYCLE_COUNT * time.get());
    return {
      opacity: Math.min(1, 8 * Math.min(time.get(), 1 - time.get())),
      transform: [{ translateX: offset }, { translateY: AMPLITUDE * time.get() - offset / 2 }],
    };
  });

  const getOffset = (cells) => (cells * size) / GRID_SIZE - SIZE / 2;
  return (
    <Animated.View
      style={[styles.hint, { left: getOffset(anchor.x), top: getOffset(anchor.y) }, animatedStyle]}
    >
      <Icon name="heart" size={22} color="onOcean" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#E9A520',
    borderWidth: 5,
    borderColor: '#FFD466',
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
