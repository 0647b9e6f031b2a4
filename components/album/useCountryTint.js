import { getCountry } from '../../utils/countries';
import { getTint, useTheme } from '../../utils/theme';

const TINT_PERCENT = 24;

/** A tint of the map color of `iso2`, on which the theme's `text` color keeps its contrast. */
export function useCountryTint(iso2) {
  return getTint(useTheme().colors, getCountry(iso2).color, TINT_PERCENT);
}
