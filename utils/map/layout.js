import { layOutDots } from './dots';
import { layOutMarkers } from './markers';

/** Returns the `dots` and `markers` of the whole world at `scale`. */
export function layOutMap(statusByIso2, scale) {
  const dots = layOutDots(statusByIso2, scale);
  return { scale, dots, markers: layOutMarkers(statusByIso2, dots, scale) };
}
