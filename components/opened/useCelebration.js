import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectOpenIso2s } from '../../store/countryProgress';
import { getOpenedText } from '../../utils/scratch/endingText';

/** Returns the EndingPanel props that celebrate the open `country`. */
export function useCelebration(country) {
  const openedCount = useSelector(selectOpenIso2s).indexOf(country.iso2) + 1;
  const saveTripAction = {
    label: 'Save trip',
    icon: 'airplane',
    onPress: () => router.navigate(`/countries/${country.iso2}/trip`),
  };
  return { ...getOpenedText(country, openedCount), actions: [saveTripAction] };
}
