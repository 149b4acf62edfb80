import type { Photo } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Gallery, PhotoFilter } from '../../hooks/use-gallery';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useViewedPhotoStore } from '../../stores/viewed-photo-store';
import { ErrorState } from '../ErrorState';
import { GalleryTile } from './GalleryTile';
import { JustifiedGrid } from './JustifiedGrid';

interface GalleryGridProps {
  gallery: Gallery;
  /** The photos of `gallery` that `filter` shows. */
  photos: readonly Photo[];
  filter: PhotoFilter;
  /** The height of the bars that cover the end of the list. */
  bottomInset: number;
}

export function GalleryGrid({ gallery, photos, filter, bottomInset }: GalleryGridProps) {
  const { coupleId } = gallery;
  const refreshProps = usePullToRefresh([gallery]);
  const viewedPhotoId = useViewedPhotoStore((state) => state.photoId);

  const renderTile = useCallback(
    (photo: Photo, index: number) => (
      <GalleryTile coupleId={coupleId} filter={filter} index={index} photo={photo} />
    ),
    [coupleId, filter],
  );

  return (
    <JustifiedGrid
      {...refreshProps}
      centredPhotoId={viewedPhotoId}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListFooterComponent={gallery.hasNextPage ? <NextPageState gallery={gallery} /> : null}
      photos={photos}
      renderTile={renderTile}
    />
  );
}

function NextPageState({ gallery }: { gallery: Gallery }) {
  const { t } = useTranslation();
  if (gallery.nextPageError) {
    return (
      <ErrorState error={gallery.nextPageError} onRetry={() => void gallery.fetchNextPage()} />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
