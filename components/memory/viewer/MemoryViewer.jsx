import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../../utils/hooks/useBackHandler';
import LightStatusBar from '../../LightStatusBar';
import { MEDIA_BACKGROUND } from '../mediaColors';
import { usePager } from './usePager';
import ViewerControls, { FOOTER_HEIGHT } from './ViewerControls';
import ViewerPage from './ViewerPage';

const VIDEO_CONTROLS_HEIGHT = 56;
const PREFETCH_DISTANCE = 5;

/** Shows `memory` full screen, between its neighbors in `list`, a result of useMemoryPages. */
export default function MemoryViewer({ memory, list, onSelect, onClose }) {
  const viewport = useSafeAreaFrame();
  const { bottom } = useSafeAreaInsets();
  // `memory` follows the route a render later, but the pages must change with `pageIndex`.
  const [currentId, setCurrentId] = useState(memory.id);
  const [isZoomed, setIsZoomed] = useState(false);
  useBackHandler(onClose);

  const listIndex = list.memories.findIndex(({ id }) => id === currentId);
  const [previous, current, next] =
    listIndex < 0
      ? [null, memory, null]
      : [-1, 0, 1].map((step) => list.memories[listIndex + step]);

  const loadNearbyPage = useEffectEvent(() => {
    if (listIndex >= list.memories.length - PREFETCH_DISTANCE) list.loadNextPage();
    if (listIndex < PREFETCH_DISTANCE) list.loadPreviousPage();
  });
  useEffect(() => {
    if (listIndex >= 0) loadNearbyPage();
  }, [listIndex]);

  const neighborFlags = { hasPrevious: Boolean(previous), hasNext: Boolean(next) };
  const { pageIndex, stepPage, pageStyle, gesture } = usePager({
    ...neighborFlags,
    viewport,
    isEnabled: !isZoomed,
    bottomInset: bottom + FOOTER_HEIGHT + (current.kind === 'video' ? VIDEO_CONTROLS_HEIGHT : 0),
    onDismiss: onClose,
    onStep(step) {
      const { id } = step > 0 ? next : previous;
      setCurrentId(id);
      onSelect(id);
    },
  });

  function renderPage(pageMemory, index) {
    if (!pageMemory) return null;
    const isCurrent = pageMemory === current;
    const { width, height } = viewport;
    return (
      <Animated.View
        key={pageMemory.id}
        aria-hidden={!isCurrent}
        style={[styles.page, { width, height, left: (pageIndex + index - 1) * width }, pageStyle]}
      >
        <ViewerPage
          memory={pageMemory}
          viewport={viewport}
          isCurrent={isCurrent}
          isZoomed={isCurrent && isZoomed}
          onZoomChange={setIsZoomed}
        />
      </Animated.View>
    );
  }

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.viewer}>
      <LightStatusBar />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewer}>
          {[previous, current, next].map(renderPage)}
        </View>
      </GestureDetector>
      {!isZoomed && (
        <ViewerControls memory={current} {...neighborFlags} onStep={stepPage} onClose={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: MEDIA_BACKGROUND },
  page: { position: 'absolute', top: 0 },
});
