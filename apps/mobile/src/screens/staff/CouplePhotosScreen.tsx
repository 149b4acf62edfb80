import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { PhotoBrowser } from '../../components/gallery/PhotoBrowser';
import { CouplePhotosHeader } from '../../components/photo-management/CouplePhotosHeader';
import { PickedPhotosActions } from '../../components/photo-management/PickedPhotosActions';
import { RenameSceneSheet } from '../../components/scenes/RenameSceneSheet';
import { Screen } from '../../components/Screen';
import { useGallery } from '../../hooks/use-gallery';
import { usePhotoPicking } from '../../hooks/use-photo-picking';
import type { ScreenProps } from '../../navigation/stack';

export function CouplePhotosScreen({ route }: ScreenProps<'CouplePhotos'>) {
  const { coupleId, filter } = route.params;
  const gallery = useGallery(coupleId);
  const picking = usePhotoPicking(gallery.data);
  const [renamedScene, setRenamedScene] = useState<string>();
  const management = useMemo(() => ({ picking, onRenameScene: setRenamedScene }), [picking]);
  // Back leaves the selection mode first.
  usePreventRemove(picking.isPicking, picking.stopPicking);

  return (
    <Screen header={<CouplePhotosHeader gallery={gallery} picking={picking} />}>
      <PhotoBrowser gallery={gallery} initialFilter={filter} management={management} />
      <PickedPhotosActions coupleId={coupleId} picking={picking} />
      <RenameSceneSheet
        coupleId={coupleId}
        name={renamedScene}
        onClose={() => setRenamedScene(undefined)}
      />
    </Screen>
  );
}
