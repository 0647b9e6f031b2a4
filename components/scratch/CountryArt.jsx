import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';
import tinycolor from 'tinycolor2';
import { GRID_SIZE, getOutline } from '../../utils/countries/outlines';
import { scalePath } from '../../utils/scratch/rings';
import { LAND_PATTERN_PATH, LAND_PATTERN_SIZE } from '../../utils/scratch/textures';

// Room around the canvas for the glow, in points.
const BLEED = 16;
const GLOW_WIDTHS = [30, 15];
const GRAYSCALE_COLORS = { land: ['#747B8A', '#555C6B'], margin: '#4A5160' };
const LAGOON_COLOR = '#A5E3EE';

function getArtColors(color) {
  const land = [tinycolor(color).lighten(9), tinycolor(color).darken(6)];
  return { land: land.map((shade) => shade.toHexString()), margin: LAGOON_COLOR };
}

/** The land under the foil, in color or in gray, on a canvas `size` points square. */
function CountryArt({ country, size, isColored }) {
  const id = useId();
  const outline = getOutline(country.iso2);
  const hasMargin = outline.landPath !== outline.path;
  const path = scalePath(outline.path, size / GRID_SIZE);
  const landPath = hasMargin ? scalePath(outline.landPath, size / GRID_SIZE) : path;
  const colors = isColored ? getArtColors(country.color) : GRAYSCALE_COLORS;
  const svgSize = size + 2 * BLEED;

  return (
    <Svg
      aria-hidden
      testID={isColored ? 'country-art-color' : 'country-art-grayscale'}
      width={svgSize}
      height={svgSize}
      viewBox={`${-BLEED} ${-BLEED} ${svgSize} ${svgSize}`}
      fillRule="evenodd"
      strokeLinejoin="round"
      style={styles.art}
    >
      <Defs>
        <LinearGradient id={`${id}land`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colors.land[0]} />
          <Stop offset={1} stopColor={colors.land[1]} />
        </LinearGradient>
        <Pattern
          id={`${id}sparkles`}
          width={LAND_PATTERN_SIZE}
          height={LAND_PATTERN_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Path d={LAND_PATTERN_PATH} fill="#FFFFFF" fillOpacity={isColored ? 0.26 : 0.14} />
        </Pattern>
      </Defs>
      {GLOW_WIDTHS.map((width) => (
        <Path
          key={width}
          d={path}
          fill="none"
          stroke="#BEEBF5"
          strokeOpacity={0.07}
          strokeWidth={width}
        />
      ))}
      <Path d={path} fill="#061626" fillOpacity={0.4} transform="translate(1.5 6)" />
      {hasMargin && <Path d={path} fill={colors.margin} />}
      <Path
        d={landPath}
        fill={`url(#${id}land)`}
        stroke="#FFFFFF"
        strokeOpacity={0.7}
        strokeWidth={0.8}
      />
      <Path d={path} fill={`url(#${id}sparkles)`} stroke="#FFFFFF" strokeWidth={2.6} />
    </Svg>
  );
}

export default memo(CountryArt);

const styles = StyleSheet.create({
  art: { position: 'absolute', left: -BLEED, top: -BLEED, pointerEvents: 'none' },
});
