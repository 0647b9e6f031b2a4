import { G, Path } from 'react-native-svg';
import { useMapColors } from './mapColors';

/** Draws the groups of getLandPaths or getDotPaths in the three looks. */
export default function CountryPaths({ paths, lockedFill, borderWidth, openBorderWidth }) {
  const colors = useMapColors();
  return (
    <G fillRule="evenodd" strokeLinejoin="round" strokeWidth={borderWidth}>
      {paths.locked !== '' && <Path d={paths.locked} fill={lockedFill} stroke={colors.border} />}
      {paths.half !== '' && (
        <Path d={paths.half} fill={colors.halfFill} stroke={colors.halfBorder} />
      )}
      {Object.entries(paths.openByColor).map(([color, path]) => (
        <Path
          key={color}
          d={path}
          fill={color}
          stroke={colors.onOcean}
          strokeWidth={openBorderWidth}
        />
      ))}
    </G>
  );
}
