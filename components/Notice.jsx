import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../utils/hooks/useAnnouncement';
import { RADIUS, SPACING, getTint, useTheme } from '../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted strip that reports a condition or a failure beside the content it concerns. */
export default function Notice({ icon = 'alert-circle', color = 'accent', title, message, style }) {
  const { colors } = useTheme();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: getTint(colors, colors[color]) }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message && <AppText variant="caption">{message}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
  },
  text: { flex: 1 },
});
