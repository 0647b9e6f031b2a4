import { useLocalSearchParams } from 'expo-router';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TripEditor from '../../../components/trip/TripEditor';
import TripForm from '../../../components/trip/TripForm';
import withCountryParam from '../../../components/withCountryParam';

function TripScreen({ country }) {
  const { tripId } = useLocalSearchParams();
  return (
    <Screen>
      <ScreenHeader isModal title={tripId ? 'Edit trip' : 'New trip'} />
      {tripId ? (
        <TripEditor key={tripId} country={country} tripId={tripId} />
      ) : (
        <TripForm country={country} />
      )}
    </Screen>
  );
}

export default withCountryParam(TripScreen);
