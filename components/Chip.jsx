import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, getTint, useTheme } from '../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted label. `color` is a key of the theme's colors. */
export default function Chip({ label, icon, color = 'accent', style }) {
  const { colors } = useTheme();
  const backgroundColor =
    color === 'onOcean' ? colors.oceanOverlay : getTint(colors, colors[color]);
  return (
    <View style={[styles.chip, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
