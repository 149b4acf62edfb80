import { durations } from '@duvak/theme';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  applyEdgeResistance,
  clampValue,
  getPageStep,
  getPanMode,
  NO_ZOOM,
  PAGE_GAP,
  shouldDismiss,
  type PanMode,
  type Size,
} from './transforms';
import type { ZoomControl } from './use-zoom';

const RELEASE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

interface PagerPanOptions {
  index: number;
  pageCount: number;
  fitted: Size;
  viewport: Size;
  zoom: ZoomControl;
  /** Receives the vertical distance of a drag to dismiss. */
  dismissY: SharedValue<number>;
  onChangeIndex: (index: number) => void;
  onDismiss: () => void;
}

/**
 * The one-finger drag, which pages, dismisses or moves a zoomed photo. One gesture does all three,
 * so none competes with a native scroll view. `position` is the fractional page index.
 */
export function usePagerPan({
  index,
  pageCount,
  fitted,
  viewport,
  zoom,
  dismissY,
  onChangeIndex,
  onDismiss,
}: PagerPanOptions) {
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const mode = useSharedValue<PanMode | null>(null);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const startPosition = useSharedValue(index);
  const { getZoom, animateZoom, moveBy, startDecay } = zoom;
  const { isPinching } = zoom.values;

  useEffect(() => {
    animateZoom(NO_ZOOM);
  }, [animateZoom]);

  // An index that no swipe produced is shown at once.
  useEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  const pan = useMemo(() => {
    function settleOnPage(pageIndex: number) {
      'worklet';
      mode.set(null);
      targetIndex.set(pageIndex);
      position.set(withTiming(pageIndex, RELEASE_TIMING));
      dismissY.set(withTiming(0, RELEASE_TIMING));
      if (pageIndex !== index) scheduleOnRN(onChangeIndex, pageIndex);
    }

    return Gesture.Pan()
      .maxPointers(1)
      .onBegin((event) => touchStart.set({ x: event.absoluteX, y: event.absoluteY }))
      .onStart((event) => {
        // The event's translation restarts from 0 on activation, so it has no direction yet.
        const { x, y } = touchStart.get();
        const movement = { x: event.absoluteX - x, y: event.absoluteY - y };
        mode.set(getPanMode(movement, getZoom(), fitted, viewport));
        startPosition.set(position.get());
      })
      .onChange((event) => {
        // A second finger cancels this gesture on Android, but not on iOS.
        if (isPinching.get() && mode.get()) settleOnPage(index);

        if (mode.get() === 'move') moveBy({ x: event.changeX, y: event.changeY });
        if (mode.get() === 'dismiss') dismissY.set(event.translationY);
        if (mode.get() === 'page') {
          const dragged = startPosition.get() - event.translationX / (viewport.width + PAGE_GAP);
          position.set(applyEdgeResistance(dragged, pageCount));
        }
      })
      .onEnd(({ translationX, translationY, velocityX, velocityY }, isReleased) => {
        const endMode = isReleased && !isPinching.get() ? mode.get() : null;
        if (endMode === 'dismiss' && shouldDismiss(translationY, velocityY, viewport)) {
          dismissY.set(withTiming(Math.sign(translationY) * viewport.height, RELEASE_TIMING));
          scheduleOnRN(onDismiss);
          return;
        }
        if (endMode === 'move') startDecay({ x: velocityX, y: velocityY });
        const step = endMode === 'page' ? getPageStep(translationX, velocityX, viewport) : 0;
        settleOnPage(clampValue(index + step, 0, pageCount - 1));
      });
  }, [
    index,
    pageCount,
    fitted,
    viewport,
    onChangeIndex,
    onDismiss,
    getZoom,
    moveBy,
    startDecay,
    isPinching,
    dismissY,
    mode,
    position,
    startPosition,
    targetIndex,
    touchStart,
  ]);

  return { pan, position };
}
