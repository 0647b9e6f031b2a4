import { StyleSheet, View } from 'react-native';
import { getLandmark } from '../../utils/artwork';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import CountryTile from './CountryTile';
import StatusChip from './StatusChip';

// The title size fits this many characters beside the tile on the narrowest phone.
const MAX_TITLE_LENGTH = 11;

export default function CountryHeading({ country, status }) {
  const isOpen = status === 'open';
  return (
    <View style={styles.heading}>
      <CountryTile country={country} isOpen={isOpen} size={84} />
      <View style={styles.text}>
        <AppText variant={country.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {country.name}
        </AppText>
        <View style={styles.details}>
          <AppText color="textSecondary" style={styles.subtitle}>
            {isOpen ? getLandmark(country.iso2).name : country.continent}
          </AppText>
          <StatusChip status={status} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  subtitle: { flexShrink: 1 },
});
