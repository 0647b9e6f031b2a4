import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeaderHeight } from '../../album/FloatingHeader';
import VideoPlayer from '../VideoPlayer';
import VoiceNote from '../VoiceNote';
import { FOOTER_HEIGHT } from './ViewerControls';
import ZoomablePhoto from './ZoomablePhoto';

const LANDMARK_SIZE = 160;

/** One memory of the viewer. The remaining props are those of ZoomablePhoto. */
export default function ViewerPage({ memory, isCurrent, ...zoomProps }) {
  const { bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  if (memory.kind === 'photo') return <ZoomablePhoto memory={memory} {...zoomProps} />;

  const insetStyle = { paddingTop: headerHeight, paddingBottom: bottom + FOOTER_HEIGHT };
  // The key replaces the player, and so stops it, when its page is swiped away.
  return (
    <View key={String(isCurrent)} style={[styles.page, insetStyle]}>
      {memory.kind === 'video' ? (
        <VideoPlayer memory={memory} posterFit="contain" />
      ) : (
        <VoiceNote memory={memory} landmarkSize={LANDMARK_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
