import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';
import { selectPendingFinishCount } from '../../store/countryProgress';
import { selectIsOnline } from '../../store/device';
import { formatCount } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** Says that the map comes from the cache, and how many scratches wait to sync. */
export default function SyncStatus() {
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingFinishCount);
  const { error } = api.endpoints.getMe.useQueryState();
  if (isOnline && !error) return null;

  const condition = isOnline ? "Can't reach Twofoil" : "You're offline";
  const consequence =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'scratch', 'scratches')} waiting to sync`
      : 'showing your saved map';
  return (
    <Card isFloating role="status" aria-live="polite" style={styles.card}>
      <Icon name="cloud-offline" size={16} color="gold" />
      <AppText variant="caption" style={styles.text}>{`${condition} · ${consequence}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
