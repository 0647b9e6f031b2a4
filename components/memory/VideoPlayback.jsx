import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LibraryVideoPlayer from 'react-native-video-player';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '../../utils/theme';
import { darkColors } from '../../utils/theme/colors';
import { MEDIA_BACKGROUND, MEDIA_SCRIM } from './mediaColors';

/** Fills its parent and plays `uri` from `startSec`, with controls. */
export default function VideoPlayback({ uri, startSec, onProgress, onEnd, onError }) {
  const [size, setSize] = useState(null);
  // A new `source` would reload the video.
  const [source] = useState({ uri, startPosition: Math.round(startSec * 1000) });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && (
        <LibraryVideoPlayer
          autoplay
          showDuration
          pauseOnPress
          ignoreSilentSwitch="ignore"
          source={source}
          style={{ width: size.width, height: size.height }}
          customStyles={controlStyles}
          onProgress={({ currentTime }) => onProgress(currentTime)}
          onEnd={onEnd}
          onError={onError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_BACKGROUND },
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
  seekBarProgress: { backgroundColor: darkColors.accent },
  seekBarKnob: { backgroundColor: darkColors.accent },
  durationText: TEXT_VARIANTS.caption,
};
