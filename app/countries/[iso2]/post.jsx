import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import ClosedCountry from '../../../components/posting/ClosedCountry';
import PostComposer from '../../../components/posting/PostComposer';
import withCountryParam from '../../../components/withCountryParam';
import { selectOwnerKey } from '../../../store/account';
import { selectCountryProgress } from '../../../store/countryProgress';

function PostMemoryScreen({ country }) {
  const { tripId } = useLocalSearchParams();
  const ownerKey = useSelector(selectOwnerKey);
  const { status } = useSelector((state) => selectCountryProgress(state, country.iso2));

  if (!ownerKey) return null;
  // A 'syncing' country opens once the phone is online, which posting waits for anyway.
  if (status !== 'open' && status !== 'syncing') return <ClosedCountry country={country} />;
  return (
    <PostComposer key={ownerKey} ownerKey={ownerKey} country={country} linkedTripId={tripId} />
  );
}

export default withCountryParam(PostMemoryScreen);
