import { Camera } from 'expo-camera';
import { getPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

const GETTERS = {
  camera: () => Camera.getCameraPermissionsAsync(),
  microphone: () => Camera.getMicrophonePermissionsAsync(),
  photos: () => getPermissionsAsync(IS_WRITE_ONLY, []),
};

const REQUESTERS = {
  camera: () => Camera.requestCameraPermissionsAsync(),
  microphone: () => Camera.requestMicrophonePermissionsAsync(),
};

/** `name` is 'camera', 'microphone' or 'photos'. Never shows a prompt. */
export async function checkPermission(name) {
  return (await GETTERS[name]()).granted;
}

/** `name` is 'camera' or 'microphone'. Resolves to whether the permission is granted. */
export async function requestPermission(name) {
  return (await REQUESTERS[name]()).granted;
}
