import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { INVITE_CODE_LENGTH } from '../../utils/inviteCode';
import { FONTS, SPACING, createThemedStyles } from '../../utils/theme';
import AppText from '../AppText';

const TILE_GRADIENT = ['#FFFFFF', '#C9CED7'];

/** An invite code as foil tiles in two groups. Missing letters are empty slots. */
export default function CodeTiles({ code, cursorIndex, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.row} {...props}>
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            index === INVITE_CODE_LENGTH / 2 && styles.secondGroup,
            index === cursorIndex && styles.cursor,
          ]}
        >
          {code[index] && (
            <LinearGradient colors={TILE_GRADIENT} style={styles.tile}>
              <AppText color="onHighlight" allowFontScaling={false} style={styles.letter}>
                {code[index]}
              </AppText>
            </LinearGradient>
          )}
        </View>
      ))}
    </View>
  );
}

const TILE_RADIUS = 10;

const useStyles = createThemedStyles((colors) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.xs },
  slot: {
    flex: 1,
    height: 52,
    borderRadius: TILE_RADIUS,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  secondGroup: { marginLeft: SPACING.sm },
  cursor: { boxShadow: `inset 0px 0px 0px 2px ${colors.highlight}` },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    boxShadow: '0px 2px 0px rgba(0, 0, 0, 0.25)',
  },
  letter: { fontFamily: FONTS.black, fontSize: 23, lineHeight: 30 },
}));
