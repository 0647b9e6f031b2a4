import { View, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppText from '../AppText';
import LightStatusBar from '../LightStatusBar';
import StaticMap from '../map/StaticMap';
import StatusBarScrim from '../map/StatusBarScrim';

const SAMPLE_OPEN_ISO2S = ['GB', 'NL', 'FR', 'IT', 'GR', 'MA', 'EG'];
const PANEL_HEIGHT = 400;
const MIN_MAP_HEIGHT = 190;
const KEYBOARD_OFFSET = 100;

/** A form on a panel below a corner of the map, for the steps of signing in. */
export default function OnboardingLayout({ title, message, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const mapHeight = Math.round(
    Math.max(MIN_MAP_HEIGHT, height - PANEL_HEIGHT - bottom + RADIUS.large),
  );

  return (
    <>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.content}
      >
        <LightStatusBar />
        <StaticMap
          region="europe"
          width={Math.ceil(width)}
          height={mapHeight}
          openIso2s={SAMPLE_OPEN_ISO2S}
        />
        <View style={[styles.panel, { paddingBottom: bottom + SPACING.lg }]}>
          <View style={styles.heading}>
            <AppText variant="display">{title}</AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <StatusBarScrim height={top * 2} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: SPACING.lg,
    marginTop: -RADIUS.large,
    paddingHorizontal: 20,
    paddingTop: 28,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  heading: { gap: 6 },
}));
