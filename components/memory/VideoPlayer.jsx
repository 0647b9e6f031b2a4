import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../utils/theme';
import IconButton from '../IconButton';
import { MEDIA_BACKGROUND, MEDIA_SCRIM } from './mediaColors';
import MediaRetryButton from './MediaRetryButton';
import Thumbnail from './Thumbnail';
import { useExclusivePlayback } from './useExclusivePlayback';
import { useSignedUrl } from './useSignedUrl';
import VideoPlayback from './VideoPlayback';

const PLAY_BUTTON_SIZE = 68;

/**
 * Fills its parent with a video's poster, and requests the file when the user presses play. Padding
 * in `style` insets the playing video and not the poster.
 */
export default function VideoPlayer({ memory, posterFit, style }) {
  const { colors } = useTheme();
  const { isPlaying, startPlayback, stopPlayback } = useExclusivePlayback();
  const signedUrl = useSignedUrl(isPlaying ? memory.mediaKey : null);
  const [positionSec, setPositionSec] = useState(0);

  function finishPlayback() {
    stopPlayback();
    setPositionSec(0);
  }

  function renderContent() {
    if (!isPlaying) {
      return (
        <IconButton
          icon="play"
          label="Play video"
          variant="onOcean"
          size={PLAY_BUTTON_SIZE}
          onPress={startPlayback}
          style={styles.playButton}
        />
      );
    }
    if (signedUrl.hasFailed) return <MediaRetryButton onRetry={signedUrl.retryLoad} />;
    if (!signedUrl.url) {
      return <ActivityIndicator aria-label="Loading video" size="large" color={colors.onOcean} />;
    }
    return (
      <VideoPlayback
        key={signedUrl.url}
        uri={signedUrl.url}
        startSec={positionSec}
        onProgress={setPositionSec}
        onEnd={finishPlayback}
        onError={signedUrl.reportFailure}
      />
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {!(isPlaying && signedUrl.url) && (
        <Thumbnail
          mediaKey={memory.thumbnailKey}
          url={memory.thumbnailUrl}
          contentFit={posterFit}
        />
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MEDIA_BACKGROUND,
  },
  playButton: { backgroundColor: MEDIA_SCRIM },
});
