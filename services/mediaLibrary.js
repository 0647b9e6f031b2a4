import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

/** Adds a local photo or video to the phone's library. Resolves to false if the user refuses. */
export async function saveToLibrary(uri) {
  const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
  if (granted) await Asset.create(uri);
  return granted;
}
