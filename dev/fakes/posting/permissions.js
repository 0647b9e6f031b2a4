import { stopStream } from './streams';

const CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

export async function checkPermission(name) {
  return name === 'photos' || (await navigator.permissions.query({ name })).state !== 'denied';
}

export async function requestPermission(name) {
  if (!(await checkPermission(name))) return false;
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS[name]));
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}
