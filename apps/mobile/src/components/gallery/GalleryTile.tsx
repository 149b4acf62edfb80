import type { Photo } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PhotoFilter } from '../../hooks/use-gallery';
import { useSelectionState } from '../../hooks/use-selection';
import { useAccountScope } from '../../stores/account-scope';
import { PickerTile } from '../photo-picker/PickerTile';
import { PhotoTile } from './PhotoTile';
import { TileHeartButton, TileHeartMarker } from './TileHeart';

interface GalleryTileProps {
  coupleId: string;
  photo: Photo;
  index: number;
  filter: PhotoFilter;
  /** Defined in the staff's selection mode, where a tap toggles it. */
  isPicked?: boolean;
  /** With it, a long press picks the photo. */
  onChangePicked?: (photos: Photo[], arePicked: boolean) => void;
}

/** A photo that opens the viewer, with its heart. It is dimmed if it no longer matches `filter`. */
export const GalleryTile = memo(function GalleryTile({
  coupleId,
  photo,
  index,
  filter,
  isPicked,
  onChangePicked,
}: GalleryTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useAccountScope().account.role === 'staff';
  const isDimmed = useSelectionState(
    coupleId,
    (state) => filter === 'favourites' && !state.favouriteIds.has(photo.id),
  );
  const photoLabel = isStaff ? photo.filename : t('gallery.photoNumber', { number: index + 1 });
  const TileHeart = isStaff ? TileHeartMarker : TileHeartButton;
  const togglePicked = onChangePicked && (() => onChangePicked([photo], !isPicked));

  return (
    <>
      {togglePicked && isPicked !== undefined ? (
        <PickerTile
          isPicked={isPicked}
          label={photoLabel}
          onPress={togglePicked}
          photo={photo}
          role="checkbox"
        />
      ) : (
        <PhotoTile
          aria-label={photoLabel}
          onLongPress={togglePicked}
          onPress={() =>
            navigation.navigate('PhotoViewer', { coupleId, photoId: photo.id, filter })
          }
          photo={photo}
          style={isDimmed && styles.dimmed}
        />
      )}
      <TileHeart coupleId={coupleId} photoId={photo.id} photoLabel={photoLabel} />
    </>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.3 },
});
