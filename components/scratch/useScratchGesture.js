import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID_SIZE } from '../../utils/countries/outlines';
import { FINISH_THRESHOLD } from '../../utils/countryProgress';
import { applyStrokeSegment, createGrid, getProgress } from '../../utils/scratch/grid';
import { updateFoilPaths } from '../../utils/scratch/tiles';
import { EMISSION_INTERVAL_MS, emitParticles } from './Particles';

const HAPTIC_INTERVAL_MS = 55;
// The most that is lost if the app is killed with a finger down.
const SAVE_INTERVAL_MS = 500;

function playHapticTick() {
  Haptics.selectionAsync();
}

// Worklets get a copy of what they capture. An object inside a shared value exists once, on the
// UI thread, and only the worklets below read or mutate it.
function createGestureState(outline, levels) {
  return makeMutable({
    grid: createGrid(outline, levels),
    lastPointByTouchId: {},
    hasUnsavedChanges: false,
    emissionCount: 0,
    lastEmissionTime: 0,
    lastHapticTime: 0,
    lastSaveTime: 0,
  });
}

function playFeedback(state, emitter, touch) {
  'worklet';
  const now = Date.now();
  if (now - state.lastHapticTime >= HAPTIC_INTERVAL_MS) {
    state.lastHapticTime = now;
    scheduleOnRN(playHapticTick);
  }
  if (now - state.lastEmissionTime >= EMISSION_INTERVAL_MS) {
    state.lastEmissionTime = now;
    state.emissionCount += 1;
    emitParticles(emitter, state.emissionCount, touch);
  }
}

function saveChanges(state, onAreaChange) {
  'worklet';
  if (!state.hasUnsavedChanges) return;
  state.hasUnsavedChanges = false;
  state.lastSaveTime = Date.now();
  scheduleOnRN(onAreaChange, state.grid.levels);
}

function isSaveDue(state) {
  'worklet';
  return Date.now() - state.lastSaveTime >= SAVE_INTERVAL_MS;
}

function isFinished({ grid }) {
  'worklet';
  return getProgress(grid) >= FINISH_THRESHOLD;
}

/**
 * Returns the gesture that clears `tiles` and sets the shared value `progress`, on the UI thread.
 * It calls `onAreaChange(levels)` when there is something to save, `onStrokeEnd(progress)` when the
 * last finger lifts, and `onFinish()` once, at FINISH_THRESHOLD.
 */
export function useScratchGesture({
  outline,
  initialLevels,
  canvasSize,
  tiles,
  emitter,
  progress,
  isEnabled,
  onAreaChange,
  onStrokeEnd,
  onFinish,
}) {
  const [sharedState] = useState(() => createGestureState(outline, initialLevels));

  return useMemo(() => {
    const cellSize = canvasSize / GRID_SIZE;
    const tilePaths = tiles.map(({ cellBounds, foilPath }) => ({ cellBounds, foilPath }));

    // Each finger continues its own stroke, so no segment joins two of them.
    const applyTouch = (state, touch, isStrokeStart) => {
      'worklet';
      const { grid, lastPointByTouchId } = state;
      const point = { x: touch.x / cellSize, y: touch.y / cellSize };
      const lastPoint = isStrokeStart ? point : (lastPointByTouchId[touch.id] ?? point);
      lastPointByTouchId[touch.id] = point;

      const previousCount = grid.clearedCellCount;
      const changed = applyStrokeSegment(grid, lastPoint, point);
      if (changed.left > changed.right) return;
      state.hasUnsavedChanges = true;
      updateFoilPaths(tilePaths, grid.levels, changed, cellSize);
      if (grid.clearedCellCount > previousCount) playFeedback(state, emitter, touch);
    };

    const applyTouches = (touches, isStrokeStart) => {
      'worklet';
      const state = sharedState.get();
      if (isFinished(state)) return;
      for (const touch of touches) applyTouch(state, touch, isStrokeStart);
      progress.set(getProgress(state.grid));

      if (isFinished(state)) scheduleOnRN(onFinish);
      else if (isSaveDue(state)) saveChanges(state, onAreaChange);
    };

    return Gesture.Pan()
      .withTestId('scratch')
      .enabled(isEnabled)
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => applyTouches(changedTouches, true))
      .onTouchesMove(({ changedTouches }) => applyTouches(changedTouches, false))
      .onTouchesUp(({ changedTouches }) => applyTouches(changedTouches, false))
      .onFinalize(() => {
        const state = sharedState.get();
        if (isFinished(state)) return;
        saveChanges(state, onAreaChange);
        scheduleOnRN(onStrokeEnd, getProgress(state.grid));
      });
  }, [
    sharedState,
    canvasSize,
    tiles,
    emitter,
    progress,
    isEnabled,
    onAreaChange,
    onStrokeEnd,
    onFinish,
  ]);
}
