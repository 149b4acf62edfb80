import type { PhotoSummary } from '@duvak/api-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { clampValue, fitSize, type Size } from './transforms';
import { usePagerPan } from './use-pager-pan';
import { useZoom } from './use-zoom';
import { ViewerPage } from './ViewerPage';

/** The pages on each side of the current one that are mounted, which preloads them. */
const NEIGHBOUR_COUNT = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ViewerPagerProps {
  photos: readonly PhotoSummary[];
  index: number;
  /** Read by screen readers, such as "118 of 1,284". */
  positionText: string;
  viewport: Size;
  dismissY: SharedValue<number>;
  onChangeIndex: (index: number) => void;
  onDismiss: () => void;
  onTap: () => void;
}

export function ViewerPager({ photos, positionText, onTap, ...props }: ViewerPagerProps) {
  const { t } = useTranslation();
  const { index, viewport, dismissY, onChangeIndex } = props;
  const photo = photos[index];
  const fitted = useMemo(() => fitSize(photo ?? viewport, viewport), [photo, viewport]);
  const zoom = useZoom(index, fitted, viewport);
  const { pan, position } = usePagerPan({ ...props, pageCount: photos.length, fitted, zoom });

  const gesture = useMemo(() => {
    const { pinch, doubleTap } = zoom.gestures;
    const tap = Gesture.Tap().runOnJS(true).onStart(onTap);
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
  }, [zoom, pan, onTap]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChangeIndex(clampValue(index + step, 0, photos.length - 1));
  }

  const startIndex = Math.max(0, index - NEIGHBOUR_COUNT);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // iOS gives the swipe up and down for next and previous to this role, not to `slider`.
        accessibilityRole="adjustable"
        accessible
        aria-label={t('gallery.viewer.photo')}
        aria-valuemax={photos.length}
        aria-valuemin={1}
        aria-valuenow={index + 1}
        aria-valuetext={positionText}
        collapsable={false}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.pager}
      >
        {photos.slice(startIndex, index + NEIGHBOUR_COUNT + 1).map((pagePhoto, offset) => (
          <ViewerPage
            dismissY={dismissY}
            index={startIndex + offset}
            isCurrent={pagePhoto === photo}
            key={pagePhoto.id}
            photo={pagePhoto}
            position={position}
            viewport={viewport}
            zoomValues={zoom.values}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
