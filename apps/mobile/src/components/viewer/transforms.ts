// The viewer's arithmetic. Every function is a worklet. Points are relative to the viewport's centre.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled around its centre, which is then moved to `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export type PanMode = 'page' | 'dismiss' | 'move';

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;
export const PAGE_GAP = 16;

const MIN_DOUBLE_TAP_SCALE = 2.5;
/** A release is judged by where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.2;
const PAGE_THRESHOLD_FRACTION = 0.35;
const DISMISS_THRESHOLD_FRACTION = 0.18;
const EDGE_RESISTANCE = 0.3;
const EDGE_TOLERANCE = 1;

export function clampValue(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the largest size with the shape of `photo` that fits in `viewport`. */
export function fitSize(photo: Size, viewport: Size): Size {
  'worklet';
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Returns how far the photo can move from the centre before an edge enters the viewport. */
export function getPanLimits(scale: number, fitted: Size, viewport: Size): Point {
  'worklet';
  return {
    x: Math.max(0, (fitted.width * scale - viewport.width) / 2),
    y: Math.max(0, (fitted.height * scale - viewport.height) / 2),
  };
}

/** Changes the scale so that the part of the photo that was under `from` is under `to`. */
export function scaleAround(zoom: Zoom, scale: number, from: Point, to: Point): Zoom {
  'worklet';
  const factor = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * factor, y: to.y - (from.y - zoom.y) * factor };
}

export function clampZoom(zoom: Zoom, fitted: Size, viewport: Size): Zoom {
  'worklet';
  if (zoom.scale <= 1) return NO_ZOOM;
  const limits = getPanLimits(zoom.scale, fitted, viewport);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -limits.x, limits.x),
    y: clampValue(zoom.y, -limits.y, limits.y),
  };
}

/** Zooms a fitted photo in on `point`, far enough to fill the viewport, and a zoomed one out. */
export function getDoubleTapZoom(zoom: Zoom, point: Point, fitted: Size, viewport: Size): Zoom {
  'worklet';
  if (zoom.scale > 1) return NO_ZOOM;
  const fillScale = Math.max(viewport.width / fitted.width, viewport.height / fitted.height);
  const scale = clampValue(fillScale, MIN_DOUBLE_TAP_SCALE, MAX_SCALE);
  return clampZoom(scaleAround(zoom, scale, point, point), fitted, viewport);
}

/** Decides what a drag does from its first `movement`. A zoomed photo pages only at its edge. */
export function getPanMode(movement: Point, zoom: Zoom, fitted: Size, viewport: Size): PanMode {
  'worklet';
  const isHorizontal = Math.abs(movement.x) > Math.abs(movement.y);
  if (zoom.scale <= 1) return isHorizontal ? 'page' : 'dismiss';
  const remaining = getPanLimits(zoom.scale, fitted, viewport).x - Math.sign(movement.x) * zoom.x;
  return isHorizontal && remaining < EDGE_TOLERANCE ? 'page' : 'move';
}

/** Slows a fractional page `position` that is before the first page or after the last. */
export function applyEdgeResistance(position: number, pageCount: number) {
  'worklet';
  const clamped = clampValue(position, 0, pageCount - 1);
  return clamped + (position - clamped) * EDGE_RESISTANCE;
}

/** Returns -1, 0 or 1: the change of the page index when a horizontal drag is released. */
export function getPageStep(translationX: number, velocityX: number, viewport: Size) {
  'worklet';
  const projected = translationX + velocityX * PROJECTION_SECONDS;
  const isReversed = projected * translationX < 0;
  if (isReversed || Math.abs(projected) < viewport.width * PAGE_THRESHOLD_FRACTION) return 0;
  return projected < 0 ? 1 : -1;
}

export function shouldDismiss(translationY: number, velocityY: number, viewport: Size) {
  'worklet';
  const projected = translationY + velocityY * PROJECTION_SECONDS;
  return projected * Math.sign(translationY) > viewport.height * DISMISS_THRESHOLD_FRACTION;
}

/** Returns 0 at rest, and 1 once the photo has been dragged by half of the viewport. */
export function getDismissProgress(translationY: number, viewport: Size) {
  'worklet';
  return Math.min(1, Math.abs(translationY) / (viewport.height / 2));
}
