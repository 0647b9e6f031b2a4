import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../utils/theme';
import { useCountryTint } from '../album/useCountryTint';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';

/** Names the country at the top of the Trip form. */
export default function TripCountry({ country }) {
  const backgroundColor = useCountryTint(country.iso2);
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Landmark iso2={country.iso2} size={64} />
      <View style={styles.text}>
        <AppText variant="caption">The two of you in</AppText>
        <AppText variant="heading">{country.name}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.medium,
    borderCurve: 'continuous',
  },
  text: { flex: 1 },
});
