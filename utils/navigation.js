import { router } from 'expo-router';

/** Closes the current screen. A screen opened from a link has no history and goes to the map. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToMap() {
  // The tab navigator ignores `dismissTo` when no screen lies above it.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
