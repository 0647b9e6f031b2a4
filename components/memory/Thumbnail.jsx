import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useSignedUrl } from './useSignedUrl';

/** Fills its parent with the thumbnail `mediaKey`, and signs `url` again once it has expired. */
export default function Thumbnail({ mediaKey, url, contentFit = 'cover' }) {
  const signedUrl = useSignedUrl(mediaKey, url);
  if (!signedUrl.url) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: signedUrl.url, cacheKey: mediaKey }}
      cachePolicy="memory-disk"
      recyclingKey={mediaKey}
      contentFit={contentFit}
      onError={signedUrl.reportFailure}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
