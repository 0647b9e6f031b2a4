import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getAspectRatio } from '../../utils/album/memories';
import { clamp } from '../../utils/numbers';
import { RADIUS, useTheme } from '../../utils/theme';
import { useCountryTint } from '../album/useCountryTint';
import AppPressable from '../AppPressable';
import Photo from './Photo';
import VideoPlayer from './VideoPlayer';
import VoiceNote from './VoiceNote';

/** How far the details below the hero overlap it. */
export const HERO_OVERLAP = RADIUS.large;

const MIN_HEIGHT_SHARE = 0.46;
const MAX_HEIGHT_SHARE = 0.6;
const LANDMARK_SHARE = 0.38;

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
        <VoiceNote memory={memory} landmarkSize={Math.round(height * LANDMARK_SHARE)} />
      </View>
    );
  }
  if (memory.kind === 'video') {
    return (
      <View style={{ height }}>
        <VideoPlayer
          memory={memory}
          posterFit="cover"
          style={{ paddingTop: top, paddingBottom: HERO_OVERLAP }}
        />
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
    justifyContent: 'center',
    paddingBottom: HERO_OVERLAP,
  },
});
