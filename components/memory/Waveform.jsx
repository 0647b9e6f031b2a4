import { StyleSheet, View } from 'react-native';
import { resampleWaveform } from '../../utils/album/waveform';
import { useTheme } from '../../utils/theme';

const MAX_SAMPLE = 100;
const BAR_WIDTH = 3;

/** Bars for `samples` of 0 to 100, colored up to a `progress` of 0 to 1. */
export default function Waveform({ samples, progress = 0, barCount = 28, height = 32, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.row, { height }, style]}>
      {resampleWaveform(samples ?? [], barCount).map((sample, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, (sample / MAX_SAMPLE) * height),
              backgroundColor: index < progress * barCount ? colors.accent : colors.switchTrack,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2 },
});
