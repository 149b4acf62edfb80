import type { PhotoSummary } from '@duvak/api-types';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoImage } from '../PhotoImage';
import { fitSize, getDismissProgress, PAGE_GAP, type Size } from './transforms';
import type { ZoomControl } from './use-zoom';

const DISMISS_SHRINK_FRACTION = 0.25;

interface ViewerPageProps {
  photo: PhotoSummary;
  index: number;
  isCurrent: boolean;
  viewport: Size;
  position: SharedValue<number>;
  dismissY: SharedValue<number>;
  zoomValues: ZoomControl['values'];
}

/** One photo of the pager. Its thumbnail, which the grid has cached, shows until the preview loads. */
export function ViewerPage({
  photo,
  index,
  isCurrent,
  viewport,
  position,
  dismissY,
  zoomValues: { scale, x, y, pageIndex },
}: ViewerPageProps) {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * (viewport.width + PAGE_GAP) },
      { translateY: dismissY.get() },
      { scale: 1 - getDismissProgress(dismissY.get(), viewport) * DISMISS_SHRINK_FRACTION },
    ],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const isZoomed = pageIndex.get() === index;
    return {
      transform: [
        { translateX: isZoomed ? x.get() : 0 },
        { translateY: isZoomed ? y.get() : 0 },
        { scale: isZoomed ? scale.get() : 1 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.page, pageStyle]}>
      <Animated.View
        style={[fitSize(photo, viewport), zoomStyle]}
        testID={isCurrent ? 'current-photo' : undefined}
      >
        <PhotoImage
          path={photo.thumbUrl}
          placeholderColor={photo.placeholder}
          style={StyleSheet.absoluteFill}
          transition={0}
        />
        <PhotoImage
          // Zooming needs every pixel of the preview, not only those of the fitted size.
          allowDownscaling={false}
          // Decoded previews would evict the grid's thumbnails from memory.
          cachePolicy="disk"
          path={photo.previewUrl}
          placeholderColor="transparent"
          priority={isCurrent ? 'high' : 'low'}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
