import { StyleSheet, View } from 'react-native';
import { countTripDays, formatTripDates, getTripLabel } from '../../utils/album/trips';
import { formatCount } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

export default function TripCard({ trip, onPress, style }) {
  const label = getTripLabel(trip);
  const detail = [
    trip.title && formatTripDates(trip),
    trip.endDate && formatCount(countTripDays(trip), 'day', 'days'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      aria-label={[`Trip: ${label}`, detail, trip.note].filter(Boolean).join(', ')}
      accessibilityHint="Edits the trip"
      onPress={onPress}
      style={[styles.card, style]}
    >
      <View style={styles.row}>
        <IconTile icon="airplane" color="partner" size={40} />
        <View style={styles.text}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {label}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {trip.note && (
        <AppText variant="caption" numberOfLines={2}>
          {trip.note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
