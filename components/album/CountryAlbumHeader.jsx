import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import PendingPosts from '../posting/PendingPosts';
import TripSection from '../trip/TripSection';
import CountryBanner from './CountryBanner';

/** Everything above the Country album's grid. It cancels the grid's horizontal `gridPadding`. */
export default function CountryAlbumHeader({ country, openedAt, tripsQuery, gridPadding }) {
  return (
    <View style={{ marginHorizontal: -gridPadding }}>
      <CountryBanner country={country} openedAt={openedAt} />
      {openedAt && (
        <View style={styles.sections}>
          <PendingPosts iso2={country.iso2} />
          <TripSection iso2={country.iso2} tripsQuery={tripsQuery} />
          <AppText variant="heading">Memories</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
