import type { Photo } from '@duvak/api-types';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { PhotoPicking } from '../../hooks/use-photo-picking';
import type { SceneSection } from '../../utils/scene-sections';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export interface PhotoManagement {
  picking: PhotoPicking;
  onRenameScene: (name: string) => void;
}

interface SceneActionsProps extends PhotoManagement {
  section: SceneSection<Photo>;
  /** False while a later page can add photos to `section`. */
  isComplete: boolean;
}

/** The staff's button on a scene header: Rename, or Select all in the selection mode. */
export function SceneActions({ section, isComplete, picking, onRenameScene }: SceneActionsProps) {
  const { t } = useTranslation();
  const { name, photos } = section;

  if (picking.isPicking) {
    const arePicked = photos.every(({ id }) => picking.pickedIds.has(id));
    return (
      <Button
        isCompact
        isLoading={!isComplete}
        label={t(arePicked ? 'photoManagement.select.none' : 'photoManagement.select.all')}
        onPress={() => picking.setArePicked(photos, !arePicked)}
        variant="text"
      />
    );
  }
  return (
    !!name && (
      <IconButton
        icon={Pencil}
        label={t('photoManagement.rename.action', { name })}
        onPress={() => onRenameScene(name)}
        variant="plain"
      />
    )
  );
}
