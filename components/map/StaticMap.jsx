import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getVisibleBounds, toTransform } from '../../utils/map/camera';
import { getDotPaths, getLandPaths, GRATICULE_PATH } from '../../utils/map/paths';
import {
  doBoundsIntersect,
  getPlacement,
  PLACEMENTS,
  WORLD_HEIGHT,
  WORLD_WIDTH,
} from '../../utils/map/world';
import { clamp } from '../../utils/numbers';
import Landmark from '../artwork/Landmark';
import MapCanvas from './MapCanvas';

// Lengths are in world units, so that both pictures look the same at any size.

// The world leaves out Antarctica until it is open.
const INHABITED_WORLD_HEIGHT = 444;
const MUTED_LAND_COLOR = 'rgba(214, 226, 235, 0.35)';
const GRATICULE_COLOR = 'rgba(255, 255, 255, 0.08)';
const GRATICULE_WIDTH = 1.2;
const OPEN_BORDER_COLOR = '#FFFFFF';
// A few open countries need emphasis to be seen; many would drown in it.
const CROWDED_MIN_OPEN_COUNT = 60;
const SPARSE_STYLE = { maxDottedSize: 7, dotRadius: 6, borderWidth: 1 };
const CROWDED_STYLE = { maxDottedSize: 2.5, dotRadius: 3.5, borderWidth: 0.5 };

const EUROPE = { x: 425, y: 156, width: 102 };
const MIN_LANDMARK_SIZE = 14;
const MAX_LANDMARK_SIZE = 21;
const LANDMARK_TO_COUNTRY_RATIO = 1.1;

function WorldPicture({ size, openIso2s, statusByIso2 }) {
  const bounds = [0, 0, WORLD_WIDTH, statusByIso2.AQ ? WORLD_HEIGHT : INHABITED_WORLD_HEIGHT];
  const { maxDottedSize, dotRadius, borderWidth } =
    openIso2s.length >= CROWDED_MIN_OPEN_COUNT ? CROWDED_STYLE : SPARSE_STYLE;
  const land = getLandPaths(statusByIso2, bounds, 'medium');
  const dots = PLACEMENTS.filter(
    (placement) => statusByIso2[placement.iso2] && placement.size < maxDottedSize,
  ).map(({ iso2, anchor: [x, y] }) => ({ iso2, x, y, radius: dotRadius }));
  const openPaths = [land, getDotPaths(statusByIso2, dots, 1)].flatMap(({ openByColor }) =>
    Object.entries(openByColor),
  );

  return (
    <Svg {...size} viewBox={bounds.join(' ')}>
      <Path d={GRATICULE_PATH} fill="none" stroke={GRATICULE_COLOR} strokeWidth={GRATICULE_WIDTH} />
      <Path d={land.all} fill={MUTED_LAND_COLOR} />
      <G stroke={OPEN_BORDER_COLOR} strokeWidth={borderWidth} strokeLinejoin="round">
        {openPaths.map(([color, path], index) => (
          <Path key={index} d={path} fill={color} />
        ))}
      </G>
    </Svg>
  );
}

function EuropePicture({ size, openIso2s, statusByIso2 }) {
  const scale = size.width / EUROPE.width;
  const camera = { x: EUROPE.x, y: EUROPE.y, scale };
  const { translateX, translateY } = toTransform(camera, size);
  const bounds = getVisibleBounds(camera, size);

  const landmarks = openIso2s.map((iso2) => {
    const { anchor, size: countrySize } = getPlacement(iso2);
    if (!doBoundsIntersect([...anchor, ...anchor], bounds)) return null;
    const worldSize = clamp(
      countrySize * LANDMARK_TO_COUNTRY_RATIO,
      MIN_LANDMARK_SIZE,
      MAX_LANDMARK_SIZE,
    );
    const left = (anchor[0] - worldSize / 2) * scale + translateX;
    const top = (anchor[1] - worldSize / 2) * scale + translateY;
    return (
      <Landmark
        key={iso2}
        iso2={iso2}
        size={Math.round(worldSize * scale)}
        style={[styles.landmark, { left, top }]}
      />
    );
  });

  return (
    <>
      <MapCanvas camera={camera} size={size} statusByIso2={statusByIso2} />
      {landmarks}
    </>
  );
}

/**
 * A decorative map with `openIso2s` in color. The `region` 'world' is a muted silhouette on a
 * transparent background that fits the size; 'europe' is the full illustration and covers it.
 */
function StaticMap({ width, height, openIso2s, region }) {
  const size = { width: Math.round(width), height: Math.round(height) };
  const statusByIso2 = Object.fromEntries(openIso2s.map((iso2) => [iso2, 'open']));
  const Picture = region === 'europe' ? EuropePicture : WorldPicture;
  const hasArea = size.width > 0 && size.height > 0;
  return (
    <View aria-hidden testID="static-map" style={[styles.map, size]}>
      {hasArea && <Picture size={size} openIso2s={openIso2s} statusByIso2={statusByIso2} />}
    </View>
  );
}

export default memo(StaticMap);

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'none' },
  landmark: { position: 'absolute' },
});
