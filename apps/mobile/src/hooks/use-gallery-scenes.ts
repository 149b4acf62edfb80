import type { Photo, Scene } from '@duvak/api-types';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../stores/toast-store';
import { listSceneNames } from '../utils/scene-sections';
import type { Gallery, PhotoFilter } from './use-gallery';
import { useScenes } from './use-scenes';

const EMPTY_SCENES: Scene[] = [];

export type GalleryScenes = ReturnType<typeof useGalleryScenes>;

/**
 * The scenes of `photos`, which `filter` shows of `gallery`, and the jump to one of them. Scenes are
 * read from the photos, so they work offline. The server's list only covers pages still to load.
 */
export function useGalleryScenes(gallery: Gallery, photos: readonly Photo[], filter: PhotoFilter) {
  const isIncomplete = gallery.hasNextPage && filter === 'all';
  const { data } = useScenes(gallery.coupleId, isIncomplete);
  const serverScenes = isIncomplete && data ? data : EMPTY_SCENES;
  const names = useMemo(() => listSceneNames(photos, serverScenes), [photos, serverScenes]);
  const [jumpName, setJumpName] = useState<string>();
  const endJump = useCallback(() => setJumpName(undefined), []);

  async function retryNextPage() {
    const { error } = await gallery.fetchNextPage();
    if (error) showErrorToast(error);
  }

  function jumpToScene(name: string) {
    setJumpName(name);
    const isLoaded = listSceneNames(photos, EMPTY_SCENES).includes(name);
    if (gallery.nextPageError && !isLoaded) void retryNextPage();
  }

  return { names, serverScenes, jumpName, jumpToScene, endJump };
}

/** Returns a function that gives a scene's title, also for the photos without a scene. */
export function useSceneTitleFormatter() {
  const { t } = useTranslation();
  return useCallback((name: string) => name || t('gallery.otherPhotos'), [t]);
}
