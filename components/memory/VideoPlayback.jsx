import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import LibraryVideoPlayer from 'react-native-video-player';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '../../utils/theme';
import { darkColors } from '../../utils/theme/colors';
import { MEDIA_SCRIM } from './mediaColors';

/** Fills its parent and plays `uri` from `startSec`, with controls. */
export default function VideoPlayback({ uri, startSec, onProgress, onEnd, onError }) {
  const playerRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [size, setSize] = useState(null);
  // A new `source` would reload the video.
  const [source] = useState({ uri, startPosition: Math.round(startSec * 1000) });
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  // Playback waits for the file, which an expired URL never delivers.
  function handleLoad() {
    if (!isLoaded) playerRef.current.resume();
    setIsLoaded(true);
  }

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      {size && (
        <LibraryVideoPlayer
          ref={playerRef}
          autoplay
          paused={!isLoaded}
          showDuration
          pauseOnPress
          disableControlsAutoHide
          ignoreSilentSwitch="ignore"
          source={source}
          style={size}
          customStyles={{ ...controlStyles, videoWrapper: [size, styles.videoWrapper] }}
          onProgress={({ currentTime }) => onProgress(currentTime)}
          onLoad={handleLoad}
          onEnd={onEnd}
          onError={onError}
        />
      )}
      {!isLoaded && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={darkColors.onOcean}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  videoWrapper: { justifyContent: 'flex-end' },
});

const controlStyles = {
  controls: { backgroundColor: MEDIA_SCRIM, paddingHorizontal: SPACING.xs },
  controlButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seekBar: { marginLeft: 0, marginRight: SPACING.xs, paddingHorizontal: 10 },
  seekBarFullWidth: { flexGrow: 0 },
  seekBarProgress: { backgroundColor: darkColors.accent },
  seekBarKnob: { backgroundColor: darkColors.accent },
  durationText: TEXT_VARIANTS.caption,
};
