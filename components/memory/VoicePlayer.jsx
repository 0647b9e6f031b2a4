import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { formatDuration } from '../../utils/dates';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import AudioPlayback from './AudioPlayback';
import SeekArea from './SeekArea';
import { useExclusivePlayback } from './useExclusivePlayback';
import { useSignedUrl } from './useSignedUrl';
import Waveform from './Waveform';

const WINDOW_WIDTH_PER_BAR = 11;

/**
 * Plays a voice `memory`, or a local `uri` with its `samples` and `durationSec`. It requests no URL
 * and holds no native player until it plays, so a list can show many.
 */
export default function VoicePlayer({
  memory,
  uri,
  samples = memory?.waveform,
  durationSec = memory?.durationSec ?? 0,
  style,
}) {
  const { isPlaying, startPlayback, stopPlayback } = useExclusivePlayback();
  const signedUrl = useSignedUrl(isPlaying ? memory?.mediaKey : null);
  const [positionSec, setPositionSec] = useState(0);
  const [seekCount, setSeekCount] = useState(0);
  const barCount = Math.round(useWindowDimensions().width / WINDOW_WIDTH_PER_BAR);
  const sourceUri = uri ?? signedUrl.url;

  function seekTo(newPositionSec) {
    setPositionSec(newPositionSec);
    setSeekCount(seekCount + 1);
  }

  function finishPlayback() {
    stopPlayback();
    setPositionSec(0);
  }

  function getButtonProps() {
    if (signedUrl.hasFailed) {
      return { icon: 'refresh', label: 'Try again', onPress: signedUrl.retryLoad };
    }
    if (isPlaying) return { icon: 'pause', label: 'Pause voice note', onPress: stopPlayback };
    return { icon: 'play', label: 'Play voice note', onPress: startPlayback };
  }

  return (
    <View style={[styles.row, style]}>
      <IconButton variant="primary" {...getButtonProps()} />
      {signedUrl.hasFailed ? (
        <AppText role="alert" variant="caption" color="textSecondary" style={styles.track}>
          {"This voice note didn't load"}
        </AppText>
      ) : (
        <SeekArea
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={seekTo}
          style={[styles.track, styles.seekArea]}
        >
          <Waveform
            barCount={barCount}
            samples={samples}
            progress={durationSec ? positionSec / durationSec : 0}
          />
        </SeekArea>
      )}
      <AppText variant="label" color="textSecondary" style={styles.time}>
        {formatDuration(isPlaying || positionSec > 0 ? positionSec : durationSec)}
      </AppText>
      {isPlaying && sourceUri && (
        <AudioPlayback
          key={seekCount}
          uri={sourceUri}
          startSec={positionSec}
          onProgress={setPositionSec}
          onEnd={finishPlayback}
          onInterrupt={stopPlayback}
          onError={uri ? stopPlayback : signedUrl.reportFailure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1 },
  seekArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
