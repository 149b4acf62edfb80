import {
  applyEdgeResistance,
  clampZoom,
  fitSize,
  getDoubleTapZoom,
  getPageStep,
  getPanMode,
  NO_ZOOM,
  scaleAround,
  shouldDismiss,
} from '../transforms';

const VIEWPORT = { width: 400, height: 800 };
const FITTED = { width: 400, height: 600 };

it.each([
  [
    { width: 6000, height: 3000 },
    { width: 400, height: 200 },
  ],
  [
    { width: 100, height: 400 },
    { width: 200, height: 800 },
  ],
])('fits %j in the viewport as %j', (photo, expected) => {
  expect(fitSize(photo, VIEWPORT)).toEqual(expected);
});

it('keeps the pinched part of the photo under the fingers', () => {
  const zoom = scaleAround(NO_ZOOM, 2, { x: 100, y: -50 }, { x: 120, y: -50 });

  expect({ x: zoom.x + 100 * zoom.scale, y: zoom.y - 50 * zoom.scale }).toEqual({ x: 120, y: -50 });
});

describe('clampZoom', () => {
  it('stops a zoomed photo at its edges', () => {
    expect(clampZoom({ scale: 2, x: 999, y: -999 }, FITTED, VIEWPORT)).toEqual({
      scale: 2,
      x: 200,
      y: -200,
    });
  });

  it('centres the axis on which the photo is smaller than the viewport', () => {
    expect(clampZoom({ scale: 1.25, x: 30, y: 30 }, FITTED, VIEWPORT)).toEqual({
      scale: 1.25,
      x: 30,
      y: 0,
    });
  });

  it('returns a shrunk photo to its fitted size', () => {
    expect(clampZoom({ scale: 0.7, x: 30, y: 30 }, FITTED, VIEWPORT)).toEqual(NO_ZOOM);
  });
});

describe('a double tap', () => {
  const point = { x: 100, y: 100 };

  it('zooms in on the tapped point', () => {
    expect(getDoubleTapZoom(NO_ZOOM, point, FITTED, VIEWPORT)).toEqual({
      scale: 2.5,
      x: -150,
      y: -150,
    });
  });

  it('fills the height of the viewport with a wide photo', () => {
    expect(getDoubleTapZoom(NO_ZOOM, point, { width: 400, height: 200 }, VIEWPORT).scale).toBe(4);
  });

  it('zooms a zoomed photo out', () => {
    expect(getDoubleTapZoom({ scale: 3, x: 9, y: 9 }, point, FITTED, VIEWPORT)).toEqual(NO_ZOOM);
  });
});

it.each([
  ['sideways on a fitted photo', 'page', { x: -10, y: 3 }, NO_ZOOM],
  ['down on a fitted photo', 'dismiss', { x: 3, y: 10 }, NO_ZOOM],
  ['down on a zoomed photo', 'move', { x: 3, y: 10 }, { scale: 2, x: 0, y: 200 }],
  ['away from the edge of a zoomed photo', 'move', { x: 10, y: 0 }, { scale: 2, x: -200, y: 0 }],
  ['past the edge of a zoomed photo', 'page', { x: -10, y: 0 }, { scale: 2, x: -200, y: 0 }],
])('a drag %s has the mode %s', (_, expected, movement, zoom) => {
  expect(getPanMode(movement, zoom, FITTED, VIEWPORT)).toBe(expected);
});

it.each([
  ['a long drag to the left', 1, -200, 0],
  ['a short flick to the right', -1, 30, 900],
  ['a short, slow drag', 0, -60, -50],
  ['a drag that is flicked back', 0, -200, 2000],
])('%s changes the page by %d', (_, expected, translationX, velocityX) => {
  expect(getPageStep(translationX, velocityX, VIEWPORT)).toBe(expected);
});

it.each([
  ['a long drag down', true, 200, 0],
  ['a flick up', true, -40, -1200],
  ['a short, slow drag', false, 60, 50],
  ['a drag that is flicked back', false, 200, -3000],
])('%s dismisses the viewer: %s', (_, expected, translationY, velocityY) => {
  expect(shouldDismiss(translationY, velocityY, VIEWPORT)).toBe(expected);
});

it('resists a drag only beyond the first and the last page', () => {
  expect([-1, 1.5, 3].map((position) => applyEdgeResistance(position, 3))).toEqual([
    -0.3, 1.5, 2.3,
  ]);
});
