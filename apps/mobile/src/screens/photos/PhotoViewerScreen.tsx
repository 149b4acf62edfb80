import type { Photo } from '@duvak/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { GallerySkeleton } from '../../components/gallery/GallerySkeleton';
import { PhotoViewer } from '../../components/viewer/PhotoViewer';
import { useIsOffline } from '../../hooks/use-connection';
import { useGallery, useRetainedPhotos } from '../../hooks/use-gallery';
import type { ScreenProps } from '../../navigation/stack';
import { ApiError } from '../../services/api-error';

const NO_PHOTOS: Photo[] = [];

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { coupleId, photoId, filter = 'all' } = route.params;
  const isOffline = useIsOffline();
  const gallery = useGallery(coupleId);
  const photos = useRetainedPhotos(coupleId, gallery.data ?? NO_PHOTOS, filter, photoId);
  // Once open, the viewer outlasts the deletion of the photo that it opened on.
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && photos.some(({ id }) => id === photoId)) setHasOpened(true);

  if (!hasOpened || photos.length === 0) {
    const isMissing = gallery.data !== undefined && !gallery.hasNextPage;
    const error = isMissing ? new ApiError('not_found', 404) : gallery.error;
    return (
      <Screen header={<StackHeader title={t('gallery.viewer.photo')} />}>
        {error || isOffline ? (
          <ErrorState error={error} onRetry={() => void gallery.refetch()} />
        ) : (
          <GallerySkeleton />
        )}
      </Screen>
    );
  }

  return (
    <PhotoViewer
      coupleId={coupleId}
      initialPhotoId={photoId}
      onClose={() => navigation.goBack()}
      photoCount={filter === 'all' ? gallery.photoCount : photos.length}
      photos={photos}
    />
  );
}
