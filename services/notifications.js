import * as Notifications from 'expo-notifications';

/** Resolves to 'granted', 'denied' or 'undetermined'. */
export async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 and later report the status 'denied' before the first prompt too.
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission() {
  // Android 13 and later show the prompt only once a channel exists. iOS ignores the call.
  await Notifications.setNotificationChannelAsync('partner', {
    name: 'From your partner',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

/** Resolves to null without permission, and on Android, which issues no token without Firebase. */
export async function getDeviceToken() {
  if ((await getPermissionStatus()) !== 'granted') return null;
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
  return token?.data ?? null;
}
