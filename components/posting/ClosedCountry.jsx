import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { api } from '../../store/api';
import { SPACING } from '../../utils/theme';
import Button from '../Button';
import ErrorState from '../ErrorState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import Skeleton from '../Skeleton';
import StateMessage from '../StateMessage';

/** Shown when a link leads to posting in a country that is not known to be open. */
export default function ClosedCountry({ country }) {
  const { isLoading, error, refetch } = api.useListCountryStatesQuery();
  return (
    <Screen>
      <ScreenHeader title="Post memory" isModal />
      {isLoading && <Skeleton style={styles.placeholder} />}
      {!isLoading && error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoading && !error && (
        <StateMessage
          illustration="introScratch"
          title={`Open ${country.name} together first`}
          message="You can post memories once you have both scratched it."
        >
          <Button
            label="Go to the country"
            onPress={() => router.replace(`/countries/${country.iso2}`)}
          />
        </StateMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 220, margin: SPACING.lg } });
