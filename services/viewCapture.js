import { captureRef } from 'react-native-view-shot';

export async function captureView(viewRef, { width, height }) {
  return captureRef(viewRef, { width, height });
}
