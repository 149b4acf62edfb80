import { durations } from '@duvak/theme';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import {
  clampValue,
  clampZoom,
  getDoubleTapZoom,
  getPanLimits,
  MAX_SCALE,
  NO_ZOOM,
  scaleAround,
  type Point,
  type Size,
  type Zoom,
} from './transforms';

/** A pinch can shrink the photo this far. It returns to its fitted size on release. */
const MIN_PINCH_SCALE = 0.6;

export type ZoomControl = ReturnType<typeof useZoom>;

/** The zoom of the page at `index`, whose photo has the size `fitted`, and its gestures. */
export function useZoom(index: number, fitted: Size, viewport: Size) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  /** The page that the zoom applies to. It stays behind while that page slides out. */
  const pageIndex = useSharedValue(index);
  const isPinching = useSharedValue(false);
  const pinchStart = useSharedValue({ zoom: NO_ZOOM, focus: { x: 0, y: 0 } });

  return useMemo(() => {
    function getZoom(): Zoom {
      'worklet';
      return pageIndex.get() === index ? { scale: scale.get(), x: x.get(), y: y.get() } : NO_ZOOM;
    }

    /** Also stops a running animation. */
    function setZoom(zoom: Zoom) {
      'worklet';
      pageIndex.set(index);
      scale.set(zoom.scale);
      x.set(zoom.x);
      y.set(zoom.y);
    }

    function animateZoom(zoom: Zoom) {
      'worklet';
      const config = { duration: durations.medium };
      scale.set(withTiming(zoom.scale, config));
      x.set(withTiming(zoom.x, config));
      y.set(withTiming(zoom.y, config));
    }

    function moveBy(change: Point) {
      'worklet';
      const zoom = getZoom();
      const moved = { scale: zoom.scale, x: zoom.x + change.x, y: zoom.y + change.y };
      setZoom(clampZoom(moved, fitted, viewport));
    }

    function startDecay(velocity: Point) {
      'worklet';
      const limits = getPanLimits(scale.get(), fitted, viewport);
      x.set(withDecay({ velocity: velocity.x, clamp: [-limits.x, limits.x] }));
      y.set(withDecay({ velocity: velocity.y, clamp: [-limits.y, limits.y] }));
    }

    function toCentredPoint(viewX: number, viewY: number): Point {
      'worklet';
      return { x: viewX - viewport.width / 2, y: viewY - viewport.height / 2 };
    }

    const pinch = Gesture.Pinch()
      .onStart((event) => {
        isPinching.set(true);
        pinchStart.set({ zoom: getZoom(), focus: toCentredPoint(event.focalX, event.focalY) });
      })
      .onUpdate((event) => {
        // When one finger lifts, the focal point jumps to the other.
        if (event.numberOfPointers < 2) return;
        const { zoom, focus } = pinchStart.get();
        const nextScale = clampValue(zoom.scale * event.scale, MIN_PINCH_SCALE, MAX_SCALE);
        setZoom(scaleAround(zoom, nextScale, focus, toCentredPoint(event.focalX, event.focalY)));
      })
      .onEnd(() => {
        isPinching.set(false);
        animateZoom(clampZoom(getZoom(), fitted, viewport));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .onStart((event) => {
        const zoom = getZoom();
        setZoom(zoom);
        animateZoom(getDoubleTapZoom(zoom, toCentredPoint(event.x, event.y), fitted, viewport));
      });

    return {
      values: { scale, x, y, pageIndex, isPinching },
      gestures: { pinch, doubleTap },
      getZoom,
      animateZoom,
      moveBy,
      startDecay,
    };
  }, [index, fitted, viewport, scale, x, y, pageIndex, isPinching, pinchStart]);
}
