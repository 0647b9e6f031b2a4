import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export function shareText(message) {
  return Share.share({ message });
}

export function shareFile(uri, { mimeType }) {
  return Sharing.shareAsync(uri, { mimeType });
}
