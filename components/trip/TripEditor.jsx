import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../store/api';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ErrorState from '../ErrorState';
import ScreenScrollView from '../ScreenScrollView';
import Skeleton from '../Skeleton';
import StateMessage from '../StateMessage';
import TripForm from './TripForm';

/** Loads the trip `tripId` into a TripForm. */
export default function TripEditor({ country, tripId }) {
  const { currentData, error, refetch } = api.useListTripsQuery({ iso2: country.iso2 });
  // The form keeps the first version, so that a live change or deletion loses nothing typed.
  const [initialTrip, setInitialTrip] = useState(null);
  const latestTrip = currentData?.trips.find(({ id }) => id === tripId);
  if (!initialTrip && latestTrip) setInitialTrip(latestTrip);

  if (initialTrip) return <TripForm country={country} initialTrip={initialTrip} />;
  if (currentData) {
    return (
      <StateMessage
        illustration="notFound"
        title="This trip was deleted"
        message="Its memories are still in your album."
      >
        <Button label="Go back" onPress={goBack} />
      </StateMessage>
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <ScreenScrollView>
      {Array.from({ length: 4 }, (_value, index) => (
        <Skeleton key={index} style={styles.skeleton} />
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 80 } });
