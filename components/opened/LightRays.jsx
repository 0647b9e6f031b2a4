import { memo, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const RAY_COUNT = 14;
const RADIUS = 100;
// The rays are drawn at the canvas size and enlarged as a view, which keeps their bitmap small.
const SCALE = 1.7;
const ANIMATION = { duration: 1800, easing: Easing.out(Easing.cubic) };

function formatCirclePoint(edgeIndex) {
  const angle = (Math.PI * edgeIndex) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(1)} ${(RADIUS * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${formatCirclePoint(2 * index)}L${formatCirclePoint(2 * index + 1)}Z`,
).join('');

/** The sunburst behind an open country, on a canvas `size` points wide. */
function LightRays({ size }) {
  const gradientId = useId();
  const time = useSharedValue(0);
  useEffect(() => {
    time.set(withTiming(1, ANIMATION));
  }, [time]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: time.get(),
    transform: [{ rotate: `${time.get() / 2}rad` }, { scale: 1 + (SCALE - 1) * time.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.rays, animatedStyle]}>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={RADIUS}>
            <Stop offset={0.02} stopColor="#E8FAFF" stopOpacity={0} />
            <Stop offset={0.25} stopColor="#E8FAFF" stopOpacity={0.22} />
            <Stop offset={0.98} stopColor="#E8FAFF" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

export default memo(LightRays);

const styles = StyleSheet.create({ rays: { position: 'absolute', pointerEvents: 'none' } });
