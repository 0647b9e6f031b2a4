import * as Notifications from 'expo-notifications';
import { getDeviceToken, getPermissionStatus, requestPermission } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await getPermissionStatus()).toBe(expected);
});

test('creates the channel before it asks for permission', async () => {
  await requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('returns the device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  expect(await getDeviceToken()).toBe('device-token');
});

test('returns null when the platform issues no device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is missing'));
  expect(await getDeviceToken()).toBeNull();
});
