/** Real touch events for one page. A point is `{ x, y, id? }`, with an `id` per finger. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const touchscreen = {
    startTouch: (...points) => dispatchTouch('touchStart', points),
    moveTouch: (...points) => dispatchTouch('touchMove', points),
    endTouch: () => dispatchTouch('touchEnd', []),

    async drawStroke(from, to, stepCount = 8) {
      await touchscreen.startTouch(from);
      for (let step = 1; step <= stepCount; step += 1) {
        const share = step / stepCount;
        await touchscreen.moveTouch({
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        });
      }
      await touchscreen.endTouch();
    },
  };
  return touchscreen;
}
