import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useSelector } from 'react-redux';
import { selectBannerEntries } from '../store/notifications';
import { selectToast } from '../store/ui';
import { SPACING } from '../utils/theme';
import NotificationBanner from './notifications/NotificationBanner';
import Toast from './Toast';

// iOS presents sheets above the root view. This container goes above whatever is presented at the
// time that it mounts.
function IosWindowContainer({ children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const WindowContainer = Platform.OS === 'ios' ? IosWindowContainer : Fragment;

/** Stacks the notification banner and the toast at the top of the window, above every screen. */
export default function Overlay() {
  const { top } = useSafeAreaInsets();
  const hasToast = useSelector(selectToast) !== null;
  const hasBanner = useSelector(selectBannerEntries).length > 0;
  if (!hasToast && !hasBanner) return null;

  return (
    <WindowContainer>
      <View style={[styles.overlay, { top: top + SPACING.sm }]}>
        <View style={styles.bannerSlot}>
          <NotificationBanner />
        </View>
        <Toast />
      </View>
    </WindowContainer>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // Keeps the toast below a screen's header when there is no banner.
  bannerSlot: { minHeight: 72, pointerEvents: 'box-none' },
});
