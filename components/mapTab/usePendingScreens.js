import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectIsPaired } from '../../store/account';
import { selectUncelebratedIso2s } from '../../store/countryProgress';
import { preferencesChanged, selectHasSeenNotificationPrompt } from '../../store/preferences';

/**
 * Opens the screens that wait for the user: a celebration, then the notification prompt. They
 * open only over the map, so that they never interrupt a scratch or a form.
 */
export function usePendingScreens() {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const isFocused = useIsFocused();
  const isPaired = useSelector(selectIsPaired);
  const hasSeenPrompt = useSelector(selectHasSeenNotificationPrompt);
  const hasCelebration = useSelector(selectUncelebratedIso2s).length > 0;

  const shouldCelebrate = isFocused && hasCelebration;
  const shouldPrompt = isFocused && isPaired && !hasSeenPrompt && !hasCelebration;

  useEffect(() => {
    if (shouldCelebrate) router.navigate('/opened');
  }, [shouldCelebrate]);

  useEffect(() => {
    if (!shouldPrompt) return undefined;
    let isCancelled = false;
    notifications.getPermissionStatus().then((status) => {
      if (isCancelled) return;
      dispatch(preferencesChanged({ hasSeenNotificationPrompt: true }));
      if (status === 'undetermined') router.navigate('/notification-prompt');
    });
    return () => {
      isCancelled = true;
    };
  }, [shouldPrompt, notifications, dispatch]);
}
