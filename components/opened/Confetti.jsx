import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createRandomGenerator } from '../../utils/scratch/random';
import { createSparklePath } from '../../utils/scratch/textures';

const DURATION_MS = 2600;
const PIECE_COUNT = 42;
const SPARKLE_INTERVAL = 6;
const SPARKLE_SIZE = 22;
const SPARKLE_PATH = createSparklePath(SPARKLE_SIZE / 2, SPARKLE_SIZE / 2, SPARKLE_SIZE / 2);
const COLORS = ['#F2695C', '#FF9447', '#F8BE3F', '#6DBE6B', '#2FC4B2', '#B69CF5', '#F283B0'];
const FOIL_COLORS = ['#F4F6F9', '#B4BAC4', '#DDE1E7'];
// A share of the canvas size, as are the positions of the pieces.
const FALL_DISTANCE = 0.14;

const getRandom = createRandomGenerator(7);
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + getRandom(0, 1))) / PIECE_COUNT;
  const distance = getRandom(0.42, 0.68);
  const isSparkle = index % SPARKLE_INTERVAL === 0;
  return {
    x: 0.85 * distance * Math.cos(angle),
    y: distance * Math.sin(angle),
    rotation: isSparkle ? Math.PI : getRandom(-14, 14),
    scale: getRandom(0.7, 1.15),
    isSparkle,
  };
});

function ConfettiPiece({ piece: { x, y, rotation, scale, isSparkle }, color, size, time }) {
  const animatedStyle = useAnimatedStyle(() => {
    const remainingTime = 1 - time.get();
    const spread = 1 - remainingTime ** 9;
    const fall = FALL_DISTANCE * (Math.cos((Math.PI * remainingTime) / 2) - 1);
    return {
      transform: [
        { translateX: size * x * spread },
        { translateY: size * (y + fall) * spread },
        { rotate: `${rotation * (1 - remainingTime ** 2)}rad` },
        { scale: scale * spread },
      ],
    };
  });

  return isSparkle ? (
    <Animated.View style={[styles.sparkle, animatedStyle]}>
      <Svg width={SPARKLE_SIZE} height={SPARKLE_SIZE}>
        <Path d={SPARKLE_PATH} fill="#FFD466" />
      </Svg>
    </Animated.View>
  ) : (
    <Animated.View style={[styles.strip, { backgroundColor: color }, animatedStyle]} />
  );
}

/** Bursts from the centre of a canvas `size` points wide and comes to rest around it. */
function Confetti({ size, isColored }) {
  const colors = isColored ? COLORS : FOIL_COLORS;
  const time = useSharedValue(0);
  useEffect(() => {
    time.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [time]);

  return (
    <View aria-hidden style={styles.confetti}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece
          key={index}
          piece={piece}
          color={colors[index % colors.length]}
          size={size}
          time={time}
        />
      ))}
    </View>
  );
}

export default memo(Confetti);

const styles = StyleSheet.create({
  confetti: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  sparkle: { position: 'absolute' },
  strip: { position: 'absolute', width: 6, height: 12, borderRadius: 2.5 },
});
