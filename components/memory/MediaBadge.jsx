import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { MEDIA_SCRIM } from './mediaColors';

/** An icon and a short `label` that stay readable over any picture. */
export default function MediaBadge({ icon, label, style }) {
  return (
    <View style={[styles.badge, style]}>
      <Icon name={icon} size={12} color="onOcean" />
      <AppText variant="label" color="onOcean" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: MEDIA_SCRIM,
  },
  label: { fontSize: 12, lineHeight: 17 },
});
