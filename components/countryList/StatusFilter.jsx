import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import { STATUS_CHIPS } from '../country/StatusChip';

const FILTERS = ['all', 'myTurn', 'partnerTurn', 'open'];

function getFilterLabel(filter, statusByIso2) {
  if (filter === 'all') return 'All';
  const { label } = STATUS_CHIPS[filter];
  const count = Object.values(statusByIso2).filter((status) => status === filter).length;
  return count > 0 ? `${label} · ${count}` : label;
}

/** Sets the route's `filter` parameter. */
export default function StatusFilter({ value, statusByIso2 }) {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {FILTERS.map((filter) => (
          <AppPressable
            key={filter}
            role="tab"
            aria-selected={filter === value}
            onPress={() => router.setParams({ filter })}
            style={[styles.option, filter === value && styles.selected]}
          >
            <AppText variant="label" color={filter === value ? 'background' : 'text'}>
              {getFilterLabel(filter, statusByIso2)}
            </AppText>
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  selected: { backgroundColor: colors.text },
}));
