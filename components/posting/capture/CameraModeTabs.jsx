import { StyleSheet, View } from 'react-native';
import { KIND_LABELS } from '../../../utils/memoryKinds';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../utils/theme';
import AppPressable from '../../AppPressable';
import AppText from '../../AppText';

const MODES = ['photo', 'video'];

export default function CameraModeTabs({ mode, disabled, onChange }) {
  return (
    <View role="tablist" style={[styles.row, disabled && styles.disabled]}>
      {MODES.map((tabMode) => (
        <AppPressable
          key={tabMode}
          role="tab"
          aria-selected={tabMode === mode}
          disabled={disabled}
          onPress={() => onChange(tabMode)}
          style={[styles.tab, tabMode === mode && styles.selected]}
        >
          <AppText variant="label" color={tabMode === mode ? 'highlight' : 'onOcean'}>
            {KIND_LABELS[tabMode]}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: 'rgba(255, 255, 255, 0.14)' },
});
