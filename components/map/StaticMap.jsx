import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { clamp, getVisibleBounds, toTransform } from '../../utils/map/camera';
import { getDotPaths, getLandPaths, GRATICULE_PATH } from '../../utils/map/paths';
import { doBoundsIntersect, getPlacement, WORLD_HEIGHT, WORLD_WIDTH } from '../../utils/map/world';
import Landmark from '../artwork/Landmark';
import MapCanvas from './MapCanvas';

// Regions are in world units. The world leaves out Antarctica until it is open.
const INHABITED_WORLD = { width: WORLD_WIDTH, height: 444 };
const WHOLE_WORLD = { width: WORLD_WIDTH, height: WORLD_HEIGHT };
const EUROPE = { x: 428, y: 163, width: 98, height: 104 };

const MUTED_LAND_COLOR = 'rgba(214, 226, 235, 0.45)';
const GRATICULE_COLOR = 'rgba(255, 255, 255, 0.08)';
// In points. An open country that is smaller on screen gets a dot.
const MIN_VISIBLE_SIZE = 2.5;
const DOT_RADIUS = 1.9;
const LINE_WIDTH = 0.5;

// In world units.
const MIN_LANDMARK_SIZE = 14;
const MAX_LANDMARK_SIZE = 21;
const LANDMARK_TO_COUNTRY_RATIO = 1.2;

function WorldPicture({ size, openIso2s, statusByIso2 }) {
  const region = statusByIso2.AQ ? WHOLE_WORLD : INHABITED_WORLD;
  const scale = Math.min(size.width / region.width, size.height / region.height);
  const land = getLandPaths(statusByIso2, [0, 0, region.width, region.height], 'medium');
  const dots = openIso2s
    .map((iso2) => ({ iso2, ...getPlacement(iso2) }))
    .filter((placement) => placement.size * scale < MIN_VISIBLE_SIZE)
    .map(({ iso2, anchor: [x, y] }) => ({ iso2, x, y, radius: DOT_RADIUS }));
  const dotPaths = getDotPaths(statusByIso2, dots, scale);
  const lineWidth = LINE_WIDTH / scale;

  return (
    <Svg {...size} viewBox={`0 0 ${region.width} ${region.height}`}>
      <Path d={GRATICULE_PATH} fill="none" stroke={GRATICULE_COLOR} strokeWidth={lineWidth} />
      <Path d={land.all} fill={MUTED_LAND_COLOR} />
      {Object.entries(land.openByColor).map(([color, path]) => (
        <Path key={color} d={path} fill={color} fillRule="evenodd" />
      ))}
      {Object.entries(dotPaths.openByColor).map(([color, path]) => (
        <Path key={color} d={path} fill={color} stroke="#FFFFFF" strokeWidth={lineWidth} />
      ))}
    </Svg>
  );
}

function EuropePicture({ size, openIso2s, statusByIso2 }) {
  const scale = Math.max(size.width / EUROPE.width, size.height / EUROPE.height);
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
