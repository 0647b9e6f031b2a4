import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GRID_SIZE } from '../utils/countries/outlines';
import {
  createCountryState,
  createMyTurnState,
  createOpenState,
  createPartnerTurnState,
} from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { emitInvalidation, pressControl } from './support/screenActions';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));

const STAGE_LAYOUT = { x: 0, y: 100, width: 344, height: 400 };
const CELL_SIZE = 320 / GRID_SIZE;
const HIDDEN = { includeHiddenElements: true };
const NEWLY_OPEN_STATE = createOpenState('FR', { isCelebrated: false });

async function layOutStage() {
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
  await advanceApp();
}

/** Renders France's Scratch screen. The server answers a finishing write with `finishedState`. */
async function renderScratch({ states = [], finishedState = createPartnerTurnState('FR') } = {}) {
  const stateByIso2 = Object.fromEntries(states.map((state) => [state.iso2, state]));
  const routes = {
    'GET /states': () => ({ states: Object.values(stateByIso2) }),
    'POST /states/celebrated': ({ body: { iso2s } }) => {
      iso2s.forEach((iso2) => (stateByIso2[iso2] = { ...stateByIso2[iso2], isCelebrated: true }));
      return null;
    },
    'PUT /scratch/FR': ({ body: { progress } }) => {
      const partialState = createCountryState('FR', { ...stateByIso2.FR, myProgress: progress });
      stateByIso2.FR = progress < 1 ? partialState : finishedState;
      return stateByIso2.FR;
    },
  };
  const { server, services } = await renderApp('/countries/FR/scratch', { routes });
  await layOutStage();

  return {
    server,
    async setIsOnline(isOnline) {
      act(() => services.connectivity.setIsOnline(isOnline));
      await advanceApp();
    },
    async publishState(state) {
      stateByIso2[state.iso2] = state;
      await emitInvalidation(server, 'states');
      await advanceApp();
    },
  };
}

/** Draws a stroke across the whole canvas at each of `rows`, in grid units. */
async function drawRowStrokes(...rows) {
  for (const row of rows) {
    const { handlers } = getByGestureTestId('scratch');
    const createEvent = (x) => ({ changedTouches: [{ id: 0, x, y: row * CELL_SIZE }] });
    handlers.onTouchesDown(createEvent(0));
    handlers.onTouchesMove(createEvent(GRID_SIZE * CELL_SIZE));
    handlers.onFinalize();
    await advanceApp();
  }
}

async function pressFinishButton() {
  await pressControl('Finish without rubbing');
  await advanceApp(1000);
}

const getPercent = () => screen.getByRole('progressbar').props['aria-valuenow'];

/** The names that `worklet` and the app's worklets below it capture but cannot call. */
function getUncallableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value?.__workletHash) {
      return value.__initData.location.includes('node_modules') ? [] : getUncallableCaptures(value);
    }
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

// Jest and browsers have one thread, where a missing directive or a wrong order goes unnoticed.
test('captures only worklets in the gesture, apart from the functions that it schedules', async () => {
  await renderScratch();
  const { handlers } = getByGestureTestId('scratch');
  const names = ['onTouchesDown', 'onTouchesMove', 'onTouchesUp', 'onFinalize'].flatMap((name) =>
    getUncallableCaptures(handlers[name]),
  );
  expect(new Set(names)).toEqual(
    new Set(['scheduleOnRN', 'playHapticTick', 'onAreaChange', 'onStrokeEnd', 'onFinish']),
  );
});

describe('while scratching', () => {
  test('hides grayscale art under the foil of the first partner', async () => {
    await renderScratch();
    expect(screen.getByTestId('country-art-grayscale', HIDDEN)).toBeOnTheScreen();
  });

  test('turns to color when the partner finishes', async () => {
    const { publishState } = await renderScratch();
    await publishState(createMyTurnState('FR'));
    expect(screen.getByTestId('country-art-color', HIDDEN)).toBeOnTheScreen();
  });

  test('returns to gray when the partner undoes their scratch', async () => {
    const { publishState } = await renderScratch({ states: [createMyTurnState('FR')] });
    await publishState(createCountryState('FR'));
    expect(screen.getByTestId('country-art-grayscale', HIDDEN)).toBeOnTheScreen();
  });

  test("sends the ring's progress with the revision after a stroke", async () => {
    const { server } = await renderScratch({ states: [createCountryState('FR', { revision: 2 })] });
    await drawRowStrokes(25);
    const [{ body }] = server.getRequests('PUT /scratch/FR');
    expect([Math.floor(body.progress * 100), body.revision]).toEqual([getPercent(), 2]);
  });

  test('starts with whole foil when the progress was made on another phone', async () => {
    await renderScratch({ states: [createCountryState('FR', { myProgress: 0.5 })] });
    expect(getPercent()).toBe(0);
  });

  test('restores the foil after an undo on another phone', async () => {
    const { publishState } = await renderScratch();
    await drawRowStrokes(25);
    await publishState(createCountryState('FR', { revision: 1 }));
    expect(getPercent()).toBe(0);
  });

  test('ticks only for a stroke that removes foil', async () => {
    await renderScratch();
    await drawRowStrokes(25, 25, 70);
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('finishes once, with a success haptic, when strokes pass 70%', async () => {
    await renderScratch();
    await drawRowStrokes(12, 20, 28, 36, 44);
    await advanceApp(1000);
    expect(screen.getByText('Your layer is off!')).toBeOnTheScreen();
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });
});

describe("the first partner's ending", () => {
  test('confirms the notification of the partner', async () => {
    await renderScratch();
    await pressFinishButton();
    expect(screen.getByText(/Sam has been nudged/)).toBeOnTheScreen();
  });

  test('announces a later notification while offline', async () => {
    const { setIsOnline } = await renderScratch();
    await setIsOnline(false);
    await pressFinishButton();
    expect(screen.getByText(/Sam will be nudged once you're back online/)).toBeOnTheScreen();
  });

  test.each([
    ['Next country', [createMyTurnState('ES')], '/countries/ES/scratch'],
    ['Find another country', [], '/countries'],
    ['Back to the map', [], '/'],
  ])('leads on with "%s"', async (name, otherStates, expectedPathname) => {
    await renderScratch({ states: [createPartnerTurnState('FR'), ...otherStates] });
    await advanceApp(1000);
    await pressControl(name);
    expect(screen).toHavePathname(expectedPathname);
  });

  test('becomes the celebration when the partner finishes', async () => {
    const { publishState } = await renderScratch();
    await pressFinishButton();
    await publishState(NEWLY_OPEN_STATE);
    expect(screen.getByText('France is open!')).toBeOnTheScreen();
  });
});

describe("the second partner's ending", () => {
  const renderSecondScratch = () =>
    renderScratch({
      states: [
        createOpenState('IT', { openedAt: '2026-01-05T12:00:00Z' }),
        createMyTurnState('FR'),
      ],
      finishedState: NEWLY_OPEN_STATE,
    });

  test("names the landmark and the country's number", async () => {
    await renderSecondScratch();
    await pressFinishButton();
    expect(screen.getByText('Eiffel Tower · your 2nd country together')).toBeOnTheScreen();
  });

  test('is not celebrated again on the map', async () => {
    await renderSecondScratch();
    await pressFinishButton();
    await pressControl('Back to the map');
    await advanceApp(1000);
    expect(screen).toHavePathname('/');
  });

  test('waits while offline and celebrates once the scratch syncs', async () => {
    const { setIsOnline } = await renderSecondScratch();
    await setIsOnline(false);
    await pressFinishButton();
    expect(screen.getByText("France will open once you're back online.")).toBeOnTheScreen();
    await setIsOnline(true);
    expect(screen.getByText('France is open!')).toBeOnTheScreen();
  });
});
