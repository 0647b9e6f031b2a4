import { StyleSheet, Text, View } from 'react-native';
import { BADGE_HEIGHT } from '../../utils/map/markerCandidates';
import { FONTS, RADIUS } from '../../utils/theme';
// A dark badge would vanish on the dark sea, so both themes use the light colors.
import { lightColors as colors } from '../../utils/theme/colors';

const BADGES = {
  myTurn: { text: 'Your turn', color: 'accent' },
  partnerTurn: { text: "Partner's turn", color: 'partner' },
  syncing: { text: 'Waiting to sync', color: 'highlight' },
};
const ICON_SIZE = 16;
const PADDING = (BADGE_HEIGHT - ICON_SIZE) / 2;

/**
 * The badge of a half-scratched country. At a `width` of BADGE_HEIGHT it shows only its icon.
 * `isMirrored` puts the icon on the right, for a badge that extends to the left of its country.
 */
export default function TurnBadge({ iso2, status, width, isMirrored }) {
  const { text, color } = BADGES[status];
  return (
    <View
      testID={`map-badge-${iso2}`}
      style={[styles.badge, isMirrored && styles.mirrored, { width }]}
    >
      <View style={styles.icon}>
        <View style={[styles.iconHalf, { backgroundColor: colors[color] }]} />
      </View>
      {width > BADGE_HEIGHT && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: '0px 1px 3px rgba(8, 20, 36, 0.35)',
  },
  mirrored: { flexDirection: 'row-reverse' },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.foilGradient[2],
  },
  iconHalf: { width: ICON_SIZE / 2, height: ICON_SIZE },
  text: {
    flex: 1,
    fontFamily: FONTS.bold,
    fontSize: 12,
    letterSpacing: -0.3,
    textAlign: 'center',
    color: colors.text,
  },
});
