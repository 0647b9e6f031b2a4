import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  makeMutable,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createRandomGenerator } from '../../utils/scratch/random';

// Particles move in groups, each of which is one view that is reused.
const GROUP_COUNT = 4;
const GROUP_SIZE = 56;
const PARTICLES_PER_COLOR = 4;
const PARTICLE_COLORS = ['#FFFFFF', '#C3CAD5'];
const LIFETIME_MS = 560;
const FALL_DISTANCE = 120;
const DRIFT_DISTANCE = 26;

export const EMISSION_INTERVAL_MS = LIFETIME_MS / GROUP_COUNT;

/** `clock` counts lifetimes, and runs only while a group is alive. One animation drives them all. */
export function createEmitter() {
  const createOrigin = () => makeMutable({ x: 0, y: 0, drift: 0, startTime: -1 });
  return { clock: makeMutable(0), origins: Array.from({ length: GROUP_COUNT }, createOrigin) };
}

/** Drops particles from `point`. With reduced motion they expire before they are drawn. */
export function emitParticles({ clock, origins }, emissionIndex, { x, y }) {
  'worklet';
  const startTime = clock.get();
  origins[emissionIndex % GROUP_COUNT].set({ x, y, drift: 2 * Math.random() - 1, startTime });
  clock.set(withTiming(startTime + 1, { duration: LIFETIME_MS, easing: Easing.linear }));
}

function createParticlePath(seed) {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: PARTICLES_PER_COLOR }, () => {
    const position = [getRandom(6, GROUP_SIZE - 6), getRandom(6, GROUP_SIZE - 8)];
    const edges = [getRandom(3, 6), getRandom(-2, 2), getRandom(-2, 0), getRandom(2, 5), -3, -1];
    return `M${position.join(' ')}l${edges.join(' ')}Z`;
  }).join('');
}

function ParticleGroup({ origin, clock, seed }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, drift, startTime } = origin.get();
    const time = clock.get() - startTime;
    if (time >= 1) return { opacity: 0 };
    return {
      opacity: 1 - time ** 3,
      transform: [
        { translateX: x + drift * DRIFT_DISTANCE * time },
        { translateY: y + FALL_DISTANCE * time * time },
        { rotate: `${drift * (3 + 2 * time)}rad` },
        { scale: 0.8 + 0.5 * time },
      ],
    };
  });

  return (
    <Animated.View style={[styles.group, animatedStyle]}>
      <Svg width={GROUP_SIZE} height={GROUP_SIZE}>
        {PARTICLE_COLORS.map((color, index) => (
          <Path
            key={color}
            d={createParticlePath(seed * PARTICLE_COLORS.length + index)}
            fill={color}
            stroke="#6B7483"
            strokeWidth={0.4}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

function Particles({ emitter: { clock, origins } }) {
  return origins.map((origin, index) => (
    <ParticleGroup key={index} origin={origin} clock={clock} seed={index} />
  ));
}

export default memo(Particles);

const styles = StyleSheet.create({
  group: { position: 'absolute', left: -GROUP_SIZE / 2, top: -GROUP_SIZE / 2 },
});
