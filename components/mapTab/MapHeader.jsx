import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOpenIso2s } from '../../store/countryProgress';
import { COUNTRIES } from '../../utils/countries';
import { FONTS, SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';

export default function MapHeader() {
  const openCount = useSelector(selectOpenIso2s).length;
  return (
    <Card isFloating style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`${openCount} of ${COUNTRIES.length} countries opened`}
        style={styles.summary}
      >
        <AppText color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.line}>
          <AppText maxFontSizeMultiplier={1.3} style={[styles.line, styles.count]}>
            {openCount}
          </AppText>
          {` of ${COUNTRIES.length} opened`}
        </AppText>
        <ProgressBar label="Countries opened" progress={openCount / COUNTRIES.length} />
      </View>
      <IconButton
        icon="search"
        label="Find a country"
        onPress={() => router.navigate('/countries?focus=search')}
      />
      <IconButton
        icon="share-outline"
        label="Export map card"
        onPress={() => router.navigate('/export-card')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: 10,
    paddingVertical: 10,
  },
  summary: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.xs },
  line: { fontSize: 15, lineHeight: 30 },
  count: { fontFamily: FONTS.black, fontSize: 26, letterSpacing: -0.8 },
});
