import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import IconTile from './IconTile';

/** A row of a ListGroup: an `icon` or `leading` element, text, and a `trailing` element. */
export default function ListRow({
  icon,
  iconColor,
  leading,
  label,
  labelColor,
  labelLineCount,
  detail,
  trailing,
  ...props
}) {
  const Container = props.onPress ? AppPressable : View;
  return (
    <Container style={[styles.row, props.disabled && styles.disabled]} {...props}>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.text}>
        <AppText color={labelColor} numberOfLines={labelLineCount}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
