import type { Photo } from '@duvak/api-types';
import { useCallback, useMemo, useState } from 'react';

export type PhotoPicking = ReturnType<typeof usePhotoPicking>;

/** The staff's selection mode over `photos`. A photo that leaves `photos` is no longer picked. */
export function usePhotoPicking(photos: readonly Photo[] | undefined) {
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>();
  const startPicking = useCallback(() => setMarkedIds(new Set()), []);
  const stopPicking = useCallback(() => setMarkedIds(undefined), []);

  /** Also starts the selection mode. */
  const setArePicked = useCallback((changedPhotos: readonly Photo[], arePicked: boolean) => {
    setMarkedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const { id } of changedPhotos) {
        if (arePicked) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }, []);

  return useMemo(() => {
    const pickedPhotos = photos?.filter(({ id }) => markedIds?.has(id)) ?? [];
    return {
      isPicking: markedIds !== undefined && !!photos?.length,
      pickedIds: new Set(pickedPhotos.map(({ id }) => id)),
      startPicking,
      stopPicking,
      setArePicked,
    };
  }, [photos, markedIds, startPicking, stopPicking, setArePicked]);
}
