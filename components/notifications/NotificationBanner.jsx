import { usePathname } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { selectPartner, selectPartnerName } from '../../store/account';
import { selectMyTurnIso2s } from '../../store/countryProgress';
import { bannerDismissed, selectBannerEntries } from '../../store/notifications';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useOpenRoute } from '../../utils/hooks/useOpenRoute';
import { getNextBanner, isBannerRedundant } from '../../utils/notificationBanner';
import { MIN_TOUCH_SIZE, SPACING, createThemedStyles } from '../../utils/theme';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import PromptCard from '../PromptCard';

const BANNER_DURATION_MS = 7000;

export default function NotificationBanner() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const pathname = usePathname();
  const partner = useSelector(selectPartner);
  const partnerName = useSelector(selectPartnerName);
  const entries = useSelector(selectBannerEntries);
  const myTurnCount = useSelector(selectMyTurnIso2s).length;
  const banner = useMemo(
    () => getNextBanner(entries, { partnerName, myTurnCount }),
    [entries, partnerName, myTurnCount],
  );
  const isVisible = banner !== null && !isBannerRedundant(banner, pathname);
  useAnnouncement(isVisible && banner.title);

  useEffect(() => {
    if (!banner) return undefined;
    const durationMs = isVisible ? BANNER_DURATION_MS : 0;
    const timeoutId = setTimeout(() => dispatch(bannerDismissed(banner.type)), durationMs);
    return () => clearTimeout(timeoutId);
  }, [banner, isVisible, dispatch]);

  if (!isVisible) return null;

  const dismissBanner = () => dispatch(bannerDismissed(banner.type));
  function openBanner() {
    dismissBanner();
    openRoute(banner.href);
  }

  return (
    <Animated.View key={banner.type} entering={FadeInUp} style={styles.banner}>
      <PromptCard
        leading={<Avatar person={partner} color="partner" size={MIN_TOUCH_SIZE} />}
        title={banner.title}
        detail={banner.detail}
        trailing={<View style={styles.dismissSpace} />}
        onPress={openBanner}
        style={styles.card}
      />
      <IconButton icon="close" label="Dismiss" onPress={dismissBanner} style={styles.dismiss} />
    </Animated.View>
  );
}

// The dismiss button lies over the card, since a screen reader cannot reach a nested button.
const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 2, borderColor: colors.highlight },
  banner: { justifyContent: 'center' },
  dismissSpace: { width: MIN_TOUCH_SIZE - SPACING.sm },
  dismiss: { position: 'absolute', right: SPACING.md },
}));
