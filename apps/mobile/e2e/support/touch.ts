import type { Page } from '@playwright/test';

type Point = [x: number, y: number];

const STEP_COUNT = 10;

/** Moves one finger per path, all at once, in a straight line. Playwright itself can only tap. */
export async function dragFingers(page: Page, ...paths: [start: Point, end: Point][]) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + ((endX - startX) * step) / STEP_COUNT,
      y: startY + ((endY - startY) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
