import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../utils/theme';
import { useHeaderHeight } from '../../album/FloatingHeader';
import Landmark from '../../artwork/Landmark';
import Card from '../../Card';
import VideoPlayer from '../VideoPlayer';
import VoicePlayer from '../VoicePlayer';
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
        <View style={styles.voice}>
          <Landmark iso2={memory.iso2} size={LANDMARK_SIZE} />
          <Card style={styles.voiceCard}>
            <VoicePlayer memory={memory} />
          </Card>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  voice: { alignItems: 'center', gap: SPACING.xl, padding: SPACING.lg },
  voiceCard: { alignSelf: 'stretch', padding: SPACING.md, paddingRight: SPACING.lg },
});
