import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../store/ui';
import { FLOATING_SHADOW, RADIUS, SPACING, createThemedStyles } from '../utils/theme';
import AppText from './AppText';

const TOAST_DURATION_MS = 3500;

/** Shows the message of the latest `toastShown` action. */
export default function Toast() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <Animated.View role="status" entering={FadeInUp} style={styles.toast}>
      <AppText variant="label" color="background" align="center">
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
