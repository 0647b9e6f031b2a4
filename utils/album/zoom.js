import { clamp } from '../numbers';

export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

// A swipe counts if the finger, at its speed on release, passes the threshold within this time.
const PROJECTION_SEC = 0.2;
const SWIPE_THRESHOLD_SHARE = 0.3;

/** The size of a picture of `aspectRatio` that just fits inside `viewport`. */
export function getContainedSize(aspectRatio, viewport) {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits the `{ scale, x, y }` of a centered picture so that no edge leaves a gap that it could fill. */
export function clampTransform({ scale, x, y }, contentSize, viewport) {
  'worklet';
  const maxX = Math.max(0, (contentSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (contentSize.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales `transform` to `targetScale` and keeps the picture still under `point` of the viewport. */
export function zoomAround(transform, targetScale, point, viewport) {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = point.x - viewport.width / 2;
  const focalY = point.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (transform.x - focalX) * ratio,
    y: focalY + (transform.y - focalY) * ratio,
  };
}

/** 1 for a swipe toward the start of an axis of `length`, -1 toward its end, or 0 if too short. */
export function getSwipeStep(translation, velocity, length) {
  'worklet';
  const projectedTranslation = translation + velocity * PROJECTION_SEC;
  if (Math.abs(projectedTranslation) < length * SWIPE_THRESHOLD_SHARE) return 0;
  return projectedTranslation < 0 ? 1 : -1;
}
