import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getCountry } from '../../utils/countries';
import { formatCount } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';
import Card from '../Card';
import Thumbnail from '../memory/Thumbnail';
import { useCountryTint } from './useCountryTint';

export const CARD_MARGIN = 6;

// Shares of the window's width.
const CENTERED_LANDMARK_SHARE = 0.27;
const CORNER_LANDMARK_SHARE = 0.14;

/** A cell of "By country". `entry` is an AlbumCountry of the API. */
function CountryCard({ entry: { iso2, memoryCount, coverKey, coverUrl } }) {
  const { width } = useWindowDimensions();
  const backgroundColor = useCountryTint(iso2);
  const { name } = getCountry(iso2);
  const detail =
    memoryCount > 0 ? formatCount(memoryCount, 'memory', 'memories') : 'Add your first memory';
  const landmarkShare = coverKey ? CORNER_LANDMARK_SHARE : CENTERED_LANDMARK_SHARE;

  return (
    <Card
      aria-label={`${name}, ${detail}`}
      onPress={() => router.navigate(`/countries/${iso2}/album`)}
      style={styles.card}
    >
      <View style={[styles.cover, { backgroundColor }]}>
        <Thumbnail mediaKey={coverKey} url={coverUrl} />
        <View style={coverKey && styles.corner}>
          <Landmark iso2={iso2} size={Math.round(width * landmarkShare)} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

export default memo(CountryCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: CARD_MARGIN },
  cover: { aspectRatio: 1.3, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
  text: { padding: SPACING.md, paddingTop: 10 },
});
