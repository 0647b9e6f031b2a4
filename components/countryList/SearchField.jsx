import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../utils/theme';
import AppPressable from '../AppPressable';
import { useFieldStyles } from '../form/fieldStyles';
import Icon from '../Icon';

export default function SearchField({ value, onChange, autoFocus }) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.box, styles.field]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label="Search countries"
        placeholder="Search countries"
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <AppPressable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" color="textSecondary" />
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
