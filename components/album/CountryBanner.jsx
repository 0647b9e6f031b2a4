import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getLandmark } from '../../utils/artwork';
import { formatDate } from '../../utils/dates';
import { RADIUS, SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';
import CountryShape from '../map/CountryShape';
import { useHeaderHeight } from './FloatingHeader';
import { useCountryTint } from './useCountryTint';

// Shares of the window's width.
const LANDMARK_SHARE = 0.36;
const SHAPE_SHARE = 0.56;
const MAX_DISPLAY_WORD_LENGTH = 8;

function getNameVariant(name) {
  if (name.length <= MAX_DISPLAY_WORD_LENGTH) return 'display';
  const hasLongWord = name.split(' ').some((word) => word.length > MAX_DISPLAY_WORD_LENGTH + 1);
  return hasLongWord ? 'heading' : 'title';
}

/** The top of the Country album: the country's name and landmark over its outline. */
export default function CountryBanner({ country, openedAt, style }) {
  const { width } = useWindowDimensions();
  const headerHeight = useHeaderHeight();
  const backgroundColor = useCountryTint(country.iso2);

  return (
    <View style={[styles.banner, { backgroundColor, paddingTop: headerHeight }, style]}>
      <View style={styles.shape}>
        <CountryShape
          iso2={country.iso2}
          size={Math.round(width * SHAPE_SHARE)}
          fill={country.color}
        />
      </View>
      <View style={styles.text}>
        <AppText variant={getNameVariant(country.name)}>{country.name}</AppText>
        <AppText variant="label">{getLandmark(country.iso2).name}</AppText>
        {openedAt && <AppText variant="caption">Opened {formatDate(openedAt)}</AppText>}
      </View>
      <Landmark
        iso2={country.iso2}
        size={Math.round(width * LANDMARK_SHARE)}
        grayscale={!openedAt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingLeft: 20,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.large,
    borderBottomRightRadius: RADIUS.large,
    borderCurve: 'continuous',
  },
  shape: { position: 'absolute', right: SPACING.xl, bottom: SPACING.sm, opacity: 0.3 },
  text: { flex: 1, gap: 2, paddingBottom: SPACING.sm },
});
