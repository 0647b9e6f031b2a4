import { View } from 'react-native';
import { toWholePercent } from '../utils/text';
import { RADIUS, useTheme } from '../utils/theme';

const BAR_HEIGHT = 6;

/** `progress` is 0 to 1, and `label` is read by screen readers. */
export default function ProgressBar({ progress, label, color = 'accent', style }) {
  const { colors } = useTheme();
  const barStyle = { height: BAR_HEIGHT, borderRadius: RADIUS.pill };
  const fillStyle = {
    width: `${Math.min(progress, 1) * 100}%`,
    minWidth: progress > 0 ? BAR_HEIGHT : 0,
    backgroundColor: colors[color],
  };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toWholePercent(Math.min(progress, 1))}
      style={[barStyle, { backgroundColor: colors.surfaceSecondary }, style]}
    >
      <View style={[barStyle, fillStyle]} />
    </View>
  );
}
