import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, toCamera, toTransform, toWorldPoint, zoomCamera } from '../../utils/map/camera';

const MOVE_TIMING = { duration: 380, easing: Easing.inOut(Easing.cubic) };
const INERTIA_TIMING = { duration: 650, easing: Easing.out(Easing.cubic) };
// A cubic ease-out starts at three times its mean speed, so it continues the finger's velocity.
const INERTIA_SECONDS = INERTIA_TIMING.duration / 1000 / 3;
const MIN_INERTIA_SPEED = 150;

const PAN_MIN_DISTANCE = 6;
const TAP_MAX_DISTANCE = 12;
const DOUBLE_TAP_MAX_DISTANCE = 40;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM = 2.2;

const IDLE_TOUCH = { activeGestureCount: 0, hasPinched: false, hasInterrupted: false };

/**
 * Runs the camera on the UI thread. JavaScript is called only through `onMotionEnd(camera)` and
 * `onTap(worldPoint)`. Returns the shared `transform`, the
 * `gesture` that drives it, and `moveTo(camera)`.
 */
export default function useMapCamera({ initialCamera, viewport, onMotionEnd, onTap }) {
  const transform = useSharedValue(toTransform(initialCamera, viewport));
  const isAnimating = useSharedValue(false);
  const touch = useSharedValue(IDLE_TOUCH);
  const isReducedMotion = useReducedMotion();

  return useMemo(() => {
    function getCamera() {
      'worklet';
      return toCamera(transform.get(), viewport);
    }

    function setCamera(camera) {
      'worklet';
      transform.set(toTransform(camera, viewport));
    }

    // Interpolating the transform, not the camera, keeps the point of a zoom fixed on screen.
    function animateTo(camera, timing) {
      'worklet';
      isAnimating.set(true);
      transform.set(
        withTiming(toTransform(camera, viewport), timing, (isFinished) => {
          if (!isFinished) return;
          isAnimating.set(false);
          scheduleOnRN(onMotionEnd, camera);
        }),
      );
    }

    function updateTouch(changes) {
      'worklet';
      touch.set({ ...touch.get(), ...changes });
    }

    function startGesture(isPinch) {
      'worklet';
      const { activeGestureCount, hasPinched } = touch.get();
      updateTouch({
        activeGestureCount: activeGestureCount + 1,
        hasPinched: hasPinched || isPinch,
      });
    }

    function endGesture(velocityX, velocityY) {
      'worklet';
      const { activeGestureCount, hasPinched } = touch.get();
      updateTouch({ activeGestureCount: activeGestureCount - 1 });
      if (activeGestureCount > 1) return;

      if (hasPinched || isReducedMotion || Math.hypot(velocityX, velocityY) < MIN_INERTIA_SPEED) {
        scheduleOnRN(onMotionEnd, getCamera());
      } else {
        const offset = { x: velocityX * INERTIA_SECONDS, y: velocityY * INERTIA_SECONDS };
        animateTo(panCamera(getCamera(), offset, viewport), INERTIA_TIMING);
      }
    }

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .minDistance(PAN_MIN_DISTANCE)
      .onBegin(() => {
        updateTouch({ hasPinched: false, hasInterrupted: isAnimating.get() });
        cancelAnimation(transform);
        isAnimating.set(false);
      })
      .onStart(() => startGesture(false))
      .onChange(({ changeX, changeY }) => {
        setCamera(panCamera(getCamera(), { x: changeX, y: changeY }, viewport));
      })
      .onEnd(({ velocityX, velocityY }) => endGesture(velocityX, velocityY))
      .onFinalize((_, hasPanned) => {
        if (!hasPanned && touch.get().hasInterrupted) scheduleOnRN(onMotionEnd, getCamera());
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(() => startGesture(true))
      .onChange(({ scaleChange, focalX, focalY }) => {
        setCamera(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, viewport));
      })
      .onEnd(() => endGesture(0, 0));

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onEnd(({ x, y }, isSuccess) => {
        if (!isSuccess) return;
        animateTo(zoomCamera(getCamera(), DOUBLE_TAP_ZOOM, { x, y }, viewport), MOVE_TIMING);
      });

    // A touch that only stops the moving map selects nothing.
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(TAP_MAX_DISTANCE)
      .onEnd(({ x, y }, isSuccess) => {
        if (!isSuccess || touch.get().hasInterrupted) return;
        scheduleOnRN(onTap, toWorldPoint(getCamera(), { x, y }, viewport));
      });

    return {
      transform,
      gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap)),
      moveTo: (camera) => animateTo(camera, MOVE_TIMING),
    };
  }, [transform, isAnimating, touch, isReducedMotion, viewport, onMotionEnd, onTap]);
}
