import { memo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { FINISH_THRESHOLD } from '../../utils/countryProgress';
import { createSparklePath } from '../../utils/scratch/textures';
import { toWholePercent } from '../../utils/text';
import { FONTS, useTheme } from '../../utils/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
// A Text changes only through a React commit; a TextInput's text can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

// Lengths are in the units of a view box whose origin is the ring's centre.
const VIEW_BOX = '-52 -52 104 104';
const RADIUS = 41;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const STAR_X = RADIUS * Math.sin(2 * Math.PI * FINISH_THRESHOLD);
const STAR_Y = -RADIUS * Math.cos(2 * Math.PI * FINISH_THRESHOLD);
const STAR_PATH = createSparklePath(STAR_X, STAR_Y, 8.5);
const CIRCLE_PROPS = { r: RADIUS, fill: 'none', strokeWidth: 8 };

/** Draws the shared value `progress`. Screen readers get `restingProgress`, a plain number. */
function ProgressRing({ progress, restingProgress, size }) {
  const { colors } = useTheme();
  const restingPercent = toWholePercent(restingProgress);
  const percent = useDerivedValue(() => toWholePercent(progress.get()));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - percent.get() / 100),
  }));
  // Reanimated hands settled props back to React, where TextInput derives `text` from `defaultValue`.
  const textProps = useAnimatedProps(() => {
    const text = `${percent.get()}%`;
    return { text, defaultValue: text };
  });

  return (
    <View style={styles.ring}>
      <View
        accessible
        role="progressbar"
        aria-label="Foil removed"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={restingPercent}
      >
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle {...CIRCLE_PROPS} stroke={colors.onOcean} strokeOpacity={0.2} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            animatedProps={arcProps}
            stroke={colors.highlight}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90)"
          />
          <Circle cx={STAR_X} cy={STAR_Y} r={10} fill={colors.deepOceanGradient[0]} />
          <Path d={STAR_PATH} fill={colors.onOcean} />
        </Svg>
      </View>
      <View aria-hidden style={styles.label}>
        <AnimatedTextInput
          testID="progress-percent"
          readOnly
          tabIndex={-1}
          allowFontScaling={false}
          defaultValue={`${restingPercent}%`}
          animatedProps={textProps}
          style={[styles.percent, { width: size, fontSize: size / 5.6, color: colors.onOcean }]}
        />
      </View>
    </View>
  );
}

export default memo(ProgressRing);

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none' },
  label: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  percent: { padding: 0, textAlign: 'center', fontFamily: FONTS.black, letterSpacing: -0.6 },
});
