import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getAspectRatio } from '../../utils/album/memories';
import { clamp } from '../../utils/album/zoom';
import { RADIUS, SPACING, useTheme } from '../../utils/theme';
import { useCountryTint } from '../album/useCountryTint';
import AppPressable from '../AppPressable';
import Landmark from '../artwork/Landmark';
import Card from '../Card';
import { MEDIA_BACKGROUND } from './mediaColors';
import Photo from './Photo';
import VideoPlayer from './VideoPlayer';
import VoicePlayer from './VoicePlayer';

/** How far the details below the hero overlap it. */
export const HERO_OVERLAP = RADIUS.large;

const MIN_HEIGHT_SHARE = 0.46;
const MAX_HEIGHT_SHARE = 0.6;

/** The height of the hero of `memory`, which follows its shape within a share of the window. */
export function useHeroHeight(memory) {
  const { width, height } = useWindowDimensions();
  const naturalHeight = width / getAspectRatio(memory ?? {}) + HERO_OVERLAP;
  return Math.round(clamp(naturalHeight, height * MIN_HEIGHT_SHARE, height * MAX_HEIGHT_SHARE));
}

/** The media at the top of Memory detail. */
export default function MemoryHero({ memory, onOpenViewer }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = useHeroHeight(memory);
  const countryTint = useCountryTint(memory.iso2);

  if (memory.kind === 'voice') {
    return (
      <View style={[styles.voice, { height, paddingTop: top, backgroundColor: countryTint }]}>
        <Landmark iso2={memory.iso2} size={Math.round(height * 0.38)} />
        <Card style={styles.voiceCard}>
          <VoicePlayer memory={memory} />
        </Card>
      </View>
    );
  }
  if (memory.kind === 'video') {
    return (
      <View style={[styles.video, { height, paddingTop: top }]}>
        <VideoPlayer memory={memory} posterFit="contain" />
      </View>
    );
  }
  return (
    <View style={{ height, backgroundColor: colors.surfaceSecondary }}>
      <AppPressable
        aria-label="View photo"
        onPress={onOpenViewer}
        style={StyleSheet.absoluteFill}
      />
      <Photo memory={memory} contentFit="cover" />
    </View>
  );
}

const styles = StyleSheet.create({
  voice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: HERO_OVERLAP,
  },
  voiceCard: { alignSelf: 'stretch', padding: SPACING.md, paddingRight: SPACING.lg },
  video: { paddingBottom: HERO_OVERLAP, backgroundColor: MEDIA_BACKGROUND },
});
