import type { Photo } from '@duvak/api-types';
import { colors } from '@duvak/theme';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useAccountScope } from '../../stores/account-scope';
import { setViewedPhotoId } from '../../stores/viewed-photo-store';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { PhotoMenu } from '../photo-management/PhotoMenu';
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

/** Fills the screen. It stays on its photo when `photos` changes, or shows the next if that is gone. */
export function PhotoViewer({
  coupleId,
  photos,
  photoCount,
  initialPhotoId,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isStaff = useAccountScope().account.role === 'staff';
  const viewport = useSafeAreaFrame();
  const [photoId, setPhotoId] = useState<string | undefined>(initialPhotoId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const dismissY = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - getDismissProgress(dismissY.get(), viewport),
  }));

  const foundIndex = useMemo(() => photos.findIndex(({ id }) => id === photoId), [photos, photoId]);
  const [lastFoundIndex, setLastFoundIndex] = useState(0);
  if (foundIndex !== -1 && foundIndex !== lastFoundIndex) setLastFoundIndex(foundIndex);
  const index = foundIndex === -1 ? Math.min(lastFoundIndex, photos.length - 1) : foundIndex;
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
        menu={isStaff && photo && <PhotoMenu coupleId={coupleId} key={photo.id} photo={photo} />}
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
