import { expect } from '@playwright/test';
import { createTouchscreen } from './touch';

// Neighbouring rows overlap even with the smallest brush.
const ROW_COUNT = 16;
const MOVES_PER_ROW = 5;
const FINISH_PERCENT = 70;

export function getProgressRing(page) {
  return page.getByRole('progressbar', { name: 'Foil removed' });
}

/** The percentage that the ring shows, which is 100 once the ending has replaced it. */
export function getScratchPercent(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const input = document.querySelector('[data-testid="progress-percent"]');
    return input ? parseInt(input.value, 10) : 100;
  });
}

/** Waits until the foil accepts touches and returns a function from shares of it to a point. */
export async function locateFoil(page) {
  const foil = page.getByTestId('foil');
  await foil.tap({ trial: true });
  const { x, y, width, height } = await foil.boundingBox();
  return (shareX, shareY) => ({ x: x + shareX * width, y: y + shareY * height });
}

function* generateZigzag(getPoint) {
  for (let row = 0; row < ROW_COUNT; row += 1) {
    for (let move = 0; move <= MOVES_PER_ROW; move += 1) {
      const share = 0.02 + (0.96 * move) / MOVES_PER_ROW;
      yield getPoint(row % 2 === 0 ? share : 1 - share, (row + 0.5) / ROW_COUNT);
    }
  }
}

/**
 * Draws one stroke on the open Scratch screen until the ring shows at least `percent`, and
 * resolves to what it shows then. From 70 on, it also waits for the ending.
 */
export async function scratchToPercent(page, percent) {
  const [firstPoint, ...points] = generateZigzag(await locateFoil(page));
  const touchscreen = await createTouchscreen(page);
  await touchscreen.startTouch(firstPoint);
  for (const point of points) {
    if ((await getScratchPercent(page)) >= percent) break;
    await touchscreen.moveTouch(point);
  }
  await touchscreen.endTouch();

  if (percent >= FINISH_PERCENT) await expect(getProgressRing(page)).toBeHidden();
  const reachedPercent = await getScratchPercent(page);
  expect(reachedPercent).toBeGreaterThanOrEqual(percent);
  return reachedPercent;
}
