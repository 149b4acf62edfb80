import type { Photo } from '@duvak/api-types';
import { colors } from '@duvak/theme';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { setViewedPhotoId } from '../../stores/viewed-photo-store';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { Filmstrip } from './Filmstrip';
import { getDismissProgress } from './transforms';
import { ViewerActions } from './ViewerActions';
import { ViewerControls } from './ViewerControls';
import { ViewerPager } from './ViewerPager';

interface PhotoViewerProps {
  coupleId: string;
  photos: readonly Photo[];
  /** Larger than the length of `photos` while further pages load. */
  photoCount: number;
  initialPhotoId: string;
  onClose: () => void;
}

/** Fills the screen. It stays on the same photo when `photos` changes. */
export function PhotoViewer({
  coupleId,
  photos,
  photoCount,
  initialPhotoId,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const viewport = useSafeAreaFrame();
  const [photoId, setPhotoId] = useState<string | undefined>(initialPhotoId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const dismissY = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - getDismissProgress(dismissY.get(), viewport),
  }));

  const index = useMemo(
    () =>
      Math.max(
        0,
        photos.findIndex(({ id }) => id === photoId),
      ),
    [photos, photoId],
  );
  const showPhoto = useCallback(
    (nextIndex: number) => {
      setPhotoId(photos[nextIndex]?.id);
      setViewedPhotoId(photos[nextIndex]?.id);
    },
    [photos],
  );
  const toggleControls = useCallback(() => setAreControlsVisible((isVisible) => !isVisible), []);

  useEffect(() => () => setViewedPhotoId(undefined), []);

  const photo = photos[index];
  const positionText = t('gallery.viewer.position', { number: index + 1, total: photoCount });
  const captureTime = photo?.capturedAt && formatDate(photo.capturedAt, 'time');

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      role="dialog"
      aria-label={t('gallery.viewer.photo')}
      style={styles.viewer}
    >
      <FocusedStatusBar isOnDark />
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <ViewerPager
        dismissY={dismissY}
        index={index}
        onChangeIndex={showPhoto}
        onDismiss={onClose}
        onTap={toggleControls}
        photos={photos}
        positionText={positionText}
        viewport={viewport}
      />
      <ViewerControls
        dismissY={dismissY}
        isVisible={areControlsVisible}
        onClose={onClose}
        subtitle={[photo?.scene, captureTime].filter(Boolean).join(' · ')}
        title={positionText}
      >
        <Filmstrip index={index} onChangeIndex={showPhoto} photos={photos} />
        {photo && <ViewerActions coupleId={coupleId} photo={photo} />}
      </ViewerControls>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backgroundInverse },
});
