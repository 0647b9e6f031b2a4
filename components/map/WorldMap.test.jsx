import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getPlacement } from '../../utils/map/world';
import WorldMap from './WorldMap';

const VIEWPORT = { width: 390, height: 760 };
const CENTER = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };
const [FRANCE_X, FRANCE_Y] = getPlacement('FR').anchor;
const FRANCE_CAMERA = { x: FRANCE_X, y: FRANCE_Y, scale: 3 };

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

function layOutViewport() {
  fireEvent(screen.getByTestId('world-map'), 'layout', { nativeEvent: { layout: VIEWPORT } });
}

function renderUnmeasuredMap(statusByIso2 = {}) {
  const props = { ref: createRef(), onCameraChange: jest.fn(), onCountryPress: jest.fn() };
  render(
    <GestureHandlerRootView>
      <WorldMap
        statusByIso2={statusByIso2}
        initialCamera={FRANCE_CAMERA}
        insets={{ top: 0, bottom: 0 }}
        {...props}
      />
    </GestureHandlerRootView>,
  );
  return props;
}

function renderMap(statusByIso2) {
  const props = renderUnmeasuredMap(statusByIso2);
  layOutViewport();
  return props;
}

async function fireGesture(testId, events) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['myTurn', 'Your turn'],
  ['partnerTurn', "Partner's turn"],
  ['syncing', 'Waiting to sync'],
])('the status %p shows the badge %p', (status, text) => {
  renderMap({ ES: status });
  expect(screen.getByTestId('map-badge-ES')).toHaveTextContent(text);
});

test('only open countries near the view mount a landmark', () => {
  renderMap({ FR: 'open', JP: 'open' });
  const landmarks = screen.getAllByTestId(/^landmark-/, { includeHiddenElements: true });
  expect(landmarks.map(({ props }) => props.testID)).toEqual(['landmark-FR']);
});

test('a tap reports the country under it', async () => {
  const { onCountryPress } = renderMap();
  await fireGesture('map-tap', [CENTER]);
  expect(onCountryPress.mock.calls).toEqual([['FR']]);
});

test('a pan reports the camera once, when it ends', async () => {
  const { onCameraChange } = renderMap();
  const events = [0, 0, 15, 30].map((translationX) => ({ translationX, velocityX: 0 }));
  await fireGesture('map-pan', events);
  expect(onCameraChange).toHaveBeenCalledTimes(1);
  expect(onCameraChange.mock.lastCall[0].x).toBeCloseTo(FRANCE_X - 10);
});

test('a fast pan continues after the finger lifts', async () => {
  const { onCameraChange } = renderMap();
  const events = [0, 0, 15, 30].map((translationX) => ({ translationX, velocityX: 1000 }));
  await fireGesture('map-pan', events);
  expect(onCameraChange.mock.lastCall[0].x).toBeLessThan(FRANCE_X - 50);
});

test('a double tap zooms in', async () => {
  const { onCameraChange } = renderMap();
  await fireGesture('map-double-tap', [CENTER]);
  expect(onCameraChange.mock.lastCall[0].scale).toBeGreaterThan(2 * FRANCE_CAMERA.scale);
});

test('focusCountry moves the camera to the country', async () => {
  const { ref, onCameraChange } = renderMap();
  act(() => ref.current.focusCountry('MT', { bottomInset: 0 }));
  await finishAnimations();
  expect(onCameraChange.mock.lastCall[0].x).toBeCloseTo(getPlacement('MT').anchor[0], 0);
});

test('focusCountry before the first layout opens the map at the country', () => {
  const { ref } = renderUnmeasuredMap({ JP: 'myTurn' });
  ref.current.focusCountry('JP');
  layOutViewport();
  expect(screen.getByTestId('map-badge-JP')).toBeOnTheScreen();
});
