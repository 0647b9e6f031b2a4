import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createThemedStyles } from '../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.surface, boxShadow: '0px 1px 4px rgba(0, 0, 0, 0.14)' },
}));
