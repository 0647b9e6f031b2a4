import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING, createThemedStyles } from '../../utils/theme';
import LightStatusBar from '../LightStatusBar';
import ScreenHeader from '../ScreenHeader';

const STATUS_BAR_GRADIENT = ['rgba(0, 0, 0, 0.4)', 'rgba(0, 0, 0, 0)'];
const FADE = { duration: 150 };

export function useHeaderHeight() {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * SPACING.sm;
}

/** Tracks whether the content that starts at `contentOffset` has scrolled under the header. */
export function useHeaderOverlap(contentOffset) {
  const headerHeight = useHeaderHeight();
  const [isOverContent, setIsOverContent] = useState(false);
  const handleScroll = ({ nativeEvent }) =>
    setIsOverContent(nativeEvent.contentOffset.y + headerHeight > contentOffset);
  return { isOverContent, handleScroll };
}

/** A ScreenHeader over scrolling content. It shows its background and `title` when `isOpaque`. */
export default function FloatingHeader({ title, isOpaque = false, isOverMedia = false, trailing }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, FADE) }));

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {isOverMedia && <LinearGradient colors={STATUS_BAR_GRADIENT} style={styles.layer} />}
      {isOverMedia && !isOpaque && <LightStatusBar />}
      <Animated.View style={[styles.layer, styles.background, fadeStyle]} />
      <ScreenHeader title={isOpaque ? title : undefined} trailing={trailing} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
