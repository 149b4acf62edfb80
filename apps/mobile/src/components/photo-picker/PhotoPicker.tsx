import type { Photo, PhotoSummary } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFilteredPhotos, useGallery, type PhotoFilter } from '../../hooks/use-gallery';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useAccountScope } from '../../stores/account-scope';
import { showToast } from '../../stores/toast-store';
import { togglePickedPhoto } from '../../utils/picked-photos';
import { Chip, ChipBar } from '../Chip';
import { EmptyState } from '../EmptyState';
import { GallerySkeleton } from '../gallery/GallerySkeleton';
import { JustifiedGrid } from '../gallery/JustifiedGrid';
import { Polaroids } from '../gallery/Polaroids';
import { NextPageState } from '../NextPageState';
import { QueryView } from '../QueryView';
import { ScrollContent } from '../ScrollContent';
import { PickerTile } from './PickerTile';

const FILTERS = ['all', 'favourites'] as const;
const NO_PHOTOS: Photo[] = [];

interface PhotoPickerProps {
  coupleId: string;
  /** In the order of picking. */
  pickedPhotos: readonly PhotoSummary[];
  onChange: (photos: PhotoSummary[]) => void;
  /** With 1, a tap replaces the picked photo. */
  maxCount: number;
}

/** The body of a screen that picks from a couple's gallery. A `Footer` must follow it. */
export function PhotoPicker({ coupleId, pickedPhotos, onChange, maxCount }: PhotoPickerProps) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const gallery = useGallery(coupleId);
  const refreshProps = usePullToRefresh([gallery]);
  const [filter, setFilter] = useState<PhotoFilter>('all');
  const photos = useFilteredPhotos(coupleId, gallery.data ?? NO_PHOTOS, filter);

  function togglePhoto(photo: Photo) {
    const nextPhotos = togglePickedPhoto(pickedPhotos, photo, maxCount);
    if (nextPhotos) onChange(nextPhotos);
    else showToast(t('couples.photos.pickLimit', { maxCount }), 'warning');
  }

  function renderTile(photo: Photo, index: number) {
    return (
      <PickerTile
        isPicked={pickedPhotos.some(({ id }) => id === photo.id)}
        label={t('gallery.photoNumber', { number: index + 1 })}
        onPress={() => togglePhoto(photo)}
        photo={photo}
        role={maxCount === 1 ? 'radio' : 'checkbox'}
      />
    );
  }

  function renderPhotos() {
    if (photos.length === 0 && !gallery.hasNextPage) {
      const texts =
        filter === 'all'
          ? { title: t(`gallery.empty.${role}.title`), message: t(`gallery.empty.${role}.message`) }
          : { title: t('gallery.noFavourites.title'), message: t('couples.photos.pickFromAll') };
      return (
        <ScrollContent hasFooter refreshQueries={[gallery]}>
          <EmptyState {...texts} illustration={<Polaroids />} />
        </ScrollContent>
      );
    }
    const nextPageState = (
      <NextPageState error={gallery.nextPageError} onRetry={() => void gallery.fetchNextPage()} />
    );
    return (
      <JustifiedGrid
        {...refreshProps}
        key={filter}
        ListFooterComponent={gallery.hasNextPage ? nextPageState : null}
        photos={photos}
        renderTile={renderTile}
      />
    );
  }

  return (
    <View style={styles.picker}>
      {!!gallery.data?.length && (
        <ChipBar>
          {FILTERS.map((value) => (
            <Chip
              isSelected={filter === value}
              key={value}
              label={t(`gallery.${value}`)}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipBar>
      )}
      <QueryView query={gallery} skeleton={<GallerySkeleton />}>
        {renderPhotos}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
});
