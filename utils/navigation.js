import { router } from 'expo-router';

/** Closes the current screen. A screen opened from a link has no history and goes to the map. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToMap() {
  router.dismissTo('/');
}
