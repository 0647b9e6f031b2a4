import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { clampCamera, getDefaultCamera, getFocusCamera } from '../../utils/map/camera';
import { createThemedStyles } from '../../utils/theme';
import MapViewport from './MapViewport';
import StatusBarScrim from './StatusBarScrim';

/**
 * The interactive world map, which fills its parent.
 *
 * `statusByIso2` maps a country to 'myTurn', 'partnerTurn', 'syncing' or 'open'; others are
 * locked. The map is redrawn when its identity changes. `initialCamera` is null or a value that
 * `onCameraChange` reported. `insets` is the `{ top, bottom }` that floating cards cover.
 * `ref.focusCountry(iso2, { bottomInset })` moves a country into the view above a sheet.
 */
export default function WorldMap({
  ref,
  statusByIso2,
  initialCamera,
  insets,
  onCameraChange,
  onCountryPress,
}) {
  const styles = useStyles();
  const viewportRef = useRef(null);
  // A deep link asks for a country before the map has a size.
  const pendingFocusRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [lastCamera, setLastCamera] = useState(initialCamera);
  const camera = useMemo(
    () => viewport && clampCamera(lastCamera, viewport),
    [lastCamera, viewport],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    const size = { width: Math.round(layout.width), height: Math.round(layout.height) };
    const isUnchanged = size.width === viewport?.width && size.height === viewport?.height;
    // A hidden screen has no size.
    if (isUnchanged || size.width === 0 || size.height === 0) return;
    setViewport(size);
    const startCamera = lastCamera ?? getDefaultCamera(size, insets);
    const focus = pendingFocusRef.current;
    pendingFocusRef.current = null;
    setLastCamera(
      focus ? getFocusCamera(startCamera, focus.iso2, size, focus.insets) : startCamera,
    );
  }

  const handleMotionEnd = useCallback(
    (nextCamera) => {
      setLastCamera(nextCamera);
      onCameraChange(nextCamera);
    },
    [onCameraChange],
  );

  useImperativeHandle(ref, () => ({
    focusCountry(iso2, { bottomInset = insets.bottom } = {}) {
      const focusInsets = { top: insets.top, bottom: bottomInset };
      if (viewport) {
        viewportRef.current.moveTo(getFocusCamera(camera, iso2, viewport, focusInsets));
      } else {
        pendingFocusRef.current = { iso2, insets: focusInsets };
      }
    },
  }));

  return (
    <View
      testID="world-map"
      accessible
      role="img"
      aria-label="World map"
      accessibilityHint="Use the country list to choose a country"
      style={styles.map}
      onLayout={handleLayout}
    >
      {viewport && (
        <MapViewport
          key={`${viewport.width}x${viewport.height}`}
          ref={viewportRef}
          viewport={viewport}
          camera={camera}
          statusByIso2={statusByIso2}
          onMotionEnd={handleMotionEnd}
          onCountryPress={onCountryPress}
        />
      )}
      <StatusBarScrim height={insets.top} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.oceanGradient[0] },
}));
