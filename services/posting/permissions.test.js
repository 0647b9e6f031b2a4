import { Camera } from 'expo-camera';
import { getPermissionsAsync } from 'expo-media-library';
import { checkPermission, requestPermission } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-media-library', () => ({ getPermissionsAsync: jest.fn() }));

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync],
])('%s', (name, getNativePermission, requestNativePermission) => {
  test('is checked without a prompt', async () => {
    getNativePermission.mockResolvedValue({ granted: true });
    expect(await checkPermission(name)).toBe(true);
    expect(requestNativePermission).not.toHaveBeenCalled();
  });

  test('resolves to false when the user refuses', async () => {
    requestNativePermission.mockResolvedValue({ granted: false });
    expect(await requestPermission(name)).toBe(false);
  });
});

test('checks only write access to the photos', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await checkPermission('photos')).toBe(true);
  expect(getPermissionsAsync).toHaveBeenCalledWith(true, []);
});
