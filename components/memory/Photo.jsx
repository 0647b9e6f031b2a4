import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import MediaRetryButton from './MediaRetryButton';
import Thumbnail from './Thumbnail';
import { useSignedUrl } from './useSignedUrl';

const FADE_DURATION_MS = 150;

/** Fills its parent with a memory's full photo, over its thumbnail while that loads. */
export default function Photo({ memory, contentFit, isFullResolution = false }) {
  const { url, hasFailed, reportFailure, retryLoad } = useSignedUrl(memory.mediaKey);
  return (
    <>
      <View style={styles.images}>
        <Thumbnail
          mediaKey={memory.thumbnailKey}
          url={memory.thumbnailUrl}
          contentFit={contentFit}
        />
        {url && (
          <Image
            accessibilityLabel=""
            source={{ uri: url, cacheKey: memory.mediaKey }}
            contentFit={contentFit}
            allowDownscaling={!isFullResolution}
            transition={FADE_DURATION_MS}
            onError={reportFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {hasFailed && <MediaRetryButton onRetry={retryLoad} />}
    </>
  );
}

// On Android, expo-image ignores `pointerEvents` and would take the touches of the view below.
const styles = StyleSheet.create({ images: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
