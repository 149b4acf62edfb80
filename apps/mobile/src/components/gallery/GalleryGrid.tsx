import type { Photo } from '@duvak/api-types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gallery, PhotoFilter } from '../../hooks/use-gallery';
import { useSceneTitleFormatter, type GalleryScenes } from '../../hooks/use-gallery-scenes';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useViewedPhotoStore } from '../../stores/viewed-photo-store';
import { NO_SCENE } from '../../utils/scene-names';
import type { SceneSection } from '../../utils/scene-sections';
import { NextPageState } from '../NextPageState';
import { SceneActions, type PhotoManagement } from '../photo-management/SceneActions';
import { GalleryTile } from './GalleryTile';
import { JustifiedGrid } from './JustifiedGrid';
import { SceneHeader } from './SceneHeader';

interface GalleryGridProps {
  gallery: Gallery;
  /** The photos of `gallery` that `filter` shows. */
  photos: readonly Photo[];
  filter: PhotoFilter;
  /** Without it the grid has no scene headers. */
  scenes?: GalleryScenes;
  /** With it, a gallery without scenes also has a header, which holds Select all. */
  management?: PhotoManagement;
  /** The height of the bars that cover the end of the list. */
  bottomInset: number;
}

export function GalleryGrid({
  gallery,
  photos,
  filter,
  scenes,
  management,
  bottomInset,
}: GalleryGridProps) {
  const { t } = useTranslation();
  const formatSceneTitle = useSceneTitleFormatter();
  const { coupleId, hasNextPage } = gallery;
  const hasScenes = !!scenes?.names.length;
  const serverScenes = scenes?.serverScenes;
  const picking = management?.picking;
  const refreshProps = usePullToRefresh([gallery]);
  const viewedPhotoId = useViewedPhotoStore((state) => state.photoId);

  const renderTile = useCallback(
    (photo: Photo, index: number) => (
      <GalleryTile
        coupleId={coupleId}
        filter={filter}
        index={index}
        isPicked={picking?.isPicking ? picking.pickedIds.has(photo.id) : undefined}
        onChangePicked={picking?.setArePicked}
        photo={photo}
      />
    ),
    [coupleId, filter, picking],
  );

  const renderSceneHeader = useCallback(
    (section: SceneSection<Photo>) => {
      const loadedCount = section.photos.length;
      const serverScene = serverScenes?.find(({ name = NO_SCENE }) => name === section.name);
      const isComplete = !hasNextPage || section.startIndex + loadedCount < photos.length;
      return (
        <SceneHeader
          isFirst={section.startIndex === 0}
          photoCount={serverScene?.publishedPhotoCount ?? loadedCount}
          title={hasScenes ? formatSceneTitle(section.name) : t('photoManagement.scene.none')}
        >
          {management && <SceneActions {...management} isComplete={isComplete} section={section} />}
        </SceneHeader>
      );
    },
    [serverScenes, hasNextPage, photos.length, management, hasScenes, formatSceneTitle, t],
  );

  const nextPageState = (
    <NextPageState error={gallery.nextPageError} onRetry={() => void gallery.fetchNextPage()} />
  );
  return (
    <JustifiedGrid
      {...refreshProps}
      centredPhotoId={viewedPhotoId}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      jumpSceneName={scenes?.jumpName}
      ListFooterComponent={hasNextPage ? nextPageState : null}
      onJumpEnd={scenes?.endJump}
      photos={photos}
      renderSceneHeader={hasScenes || management ? renderSceneHeader : undefined}
      renderTile={renderTile}
    />
  );
}
