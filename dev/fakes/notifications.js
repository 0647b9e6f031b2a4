import { storage } from './storage';

const STATUS_KEY = 'notificationPermission';

export async function getPermissionStatus() {
  return (await storage.getItem(STATUS_KEY)) ?? 'undetermined';
}

export function requestPermission() {
  return storage.setItem(STATUS_KEY, 'granted');
}

export async function getDeviceToken() {
  return (await getPermissionStatus()) === 'granted' ? 'browser-device-token' : null;
}
