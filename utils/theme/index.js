import { StyleSheet, useColorScheme } from 'react-native';
import tinycolor from 'tinycolor2';
import { darkColors, lightColors } from './colors';

export * from './dimensions';
export * from './typography';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that yields `getStyles(colors)` as a style sheet of the current theme. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** An opaque mix of `color` into the theme's surface, for chips and icon tiles. */
export function getTint(colors, color, percent = 12) {
  return tinycolor.mix(colors.surface, color, percent).toHexString();
}
