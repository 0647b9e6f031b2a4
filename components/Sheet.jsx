import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../utils/navigation';
import { RADIUS, SPACING, createThemedStyles } from '../utils/theme';
import LightStatusBar from './LightStatusBar';

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
      accessibilityLabel="Close"
      accessibilityHint={null}
    />
  );
}

/** The root of a `transparentModal` route: a bottom sheet that leaves the route when it closes. */
export default function Sheet({ children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={top + SPACING.xl}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      onClose={goBack}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
      >
        <LightStatusBar />
        <View style={styles.handle} />
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
    boxShadow: `0px -1px 0px ${colors.outline}`,
  },
  content: { gap: SPACING.lg, paddingHorizontal: 20, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchTrack,
  },
}));
