import { router } from 'expo-router';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import RetryNotice from '../RetryNotice';
import Skeleton from '../Skeleton';
import TripCard from './TripCard';

// Leaves the edge of the next card visible.
const CARD_WIDTH_SHARE = 0.8;

/** A country's trips, side by side. `tripsQuery` is the result of useListTripsQuery. */
export default function TripSection({ iso2, tripsQuery: { currentData, error, refetch } }) {
  const { width } = useWindowDimensions();
  const formPath = `/countries/${iso2}/trip`;

  function renderTrips() {
    if (!currentData) {
      if (error) return <RetryNotice title="Your trips didn't load" onRetry={refetch} />;
      return <Skeleton style={styles.skeleton} />;
    }
    const { trips } = currentData;
    if (trips.length === 0) {
      return <AppText color="textSecondary">When were you here? Save the dates.</AppText>;
    }
    const cardWidth = trips.length === 1 ? width - 2 * SPACING.lg : width * CARD_WIDTH_SHARE;
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {trips.map((trip) => (
          <TripCard
            key={trip.id}
            trip={trip}
            onPress={() => router.navigate(`${formPath}?tripId=${trip.id}`)}
            style={{ width: cardWidth }}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="heading">Trips</AppText>
        <Button
          label="Add trip"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => router.navigate(formPath)}
        />
      </View>
      {renderTrips()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  scroller: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  skeleton: { height: 72 },
});
