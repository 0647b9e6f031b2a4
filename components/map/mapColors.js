import { useTheme } from '../../utils/theme';

const LIGHT_MAP_COLORS = {
  border: '#858D9B',
  halfFill: '#858B99',
  halfBorder: '#D5D9E0',
  dotFill: '#DDE1E7',
  label: '#353B4C',
  shadow: 'rgba(9, 38, 60, 0.45)',
  glow: 'rgba(190, 235, 245, 0.1)',
  graticule: 'rgba(255, 255, 255, 0.1)',
  wave: 'rgba(255, 255, 255, 0.3)',
};

const DARK_MAP_COLORS = {
  border: '#474E5B',
  halfFill: '#555B69',
  halfBorder: '#A9B0BB',
  dotFill: '#B4BBC5',
  label: '#05070B',
  shadow: 'rgba(0, 0, 0, 0.55)',
  glow: 'rgba(150, 190, 225, 0.08)',
  graticule: 'rgba(255, 255, 255, 0.06)',
  wave: 'rgba(255, 255, 255, 0.2)',
};

/** Returns the theme's colors together with those that only the map uses. */
export function useMapColors() {
  const { colors, isDark } = useTheme();
  return { ...colors, ...(isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS) };
}
