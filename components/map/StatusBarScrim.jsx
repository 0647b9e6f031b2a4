import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import tinycolor from 'tinycolor2';
import { useTheme } from '../../utils/theme';

const OPACITIES = [0.9, 0.68, 0];
const LOCATIONS = [0, 0.4, 1];

/** Darkens the top of a map, so that the light status bar stays readable over foil. */
export default function StatusBarScrim({ height }) {
  const [seaColor] = useTheme().colors.deepOceanGradient;
  const colors = OPACITIES.map((opacity) => tinycolor(seaColor).setAlpha(opacity).toRgbString());
  return (
    <LinearGradient colors={colors} locations={LOCATIONS} style={[styles.scrim, { height }]} />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
