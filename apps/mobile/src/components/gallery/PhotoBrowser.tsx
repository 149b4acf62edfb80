import type { Photo } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useFilteredPhotos, type Gallery, type PhotoFilter } from '../../hooks/use-gallery';
import { useAccountScope } from '../../stores/account-scope';
import { Chip, ChipBar } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Gradient } from '../Gradient';
import { QueryView } from '../QueryView';
import { ScrollContent } from '../ScrollContent';
import { SELECTION_BAR_CLEARANCE, SelectionBar } from '../selection/SelectionBar';
import { GalleryGrid } from './GalleryGrid';
import { GallerySkeleton } from './GallerySkeleton';
import { Polaroids } from './Polaroids';

/** Fades the photos out behind the floating bars. */
const FADE_STOPS = [
  { offset: 0.2, color: colors.background, opacity: 0 },
  { offset: 0.7, color: colors.background, opacity: 0.94 },
];

interface PhotoBrowserProps {
  gallery: Gallery;
  initialFilter?: PhotoFilter;
}

/** The body of a gallery screen in every state. The couple also gets the selection bar. */
export function PhotoBrowser({ gallery, initialFilter }: PhotoBrowserProps) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  return (
    <QueryView query={gallery} skeleton={<GallerySkeleton hasFilters />}>
      {(photos) =>
        photos.length > 0 ? (
          <FilteredPhotos gallery={gallery} initialFilter={initialFilter} photos={photos} />
        ) : (
          <ScrollContent refreshQueries={[gallery]}>
            <EmptyState
              illustration={<Polaroids />}
              message={t(`gallery.empty.${role}.message`)}
              title={t(`gallery.empty.${role}.title`)}
            />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

function FilteredPhotos({
  gallery,
  photos,
  initialFilter = 'all',
}: PhotoBrowserProps & { photos: readonly Photo[] }) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const [filter, setFilter] = useState(initialFilter);
  const filteredPhotos = useFilteredPhotos(gallery.coupleId, photos, filter);
  const hasSelectionBar = role === 'couple';
  const bottomInset = useBottomInset() + (hasSelectionBar ? SELECTION_BAR_CLEARANCE : 0);
  const heartColor = filter === 'favourites' ? colors.accentInverse : colors.accent;

  return (
    <>
      <View style={styles.filters}>
        <ChipBar>
          <Chip
            isSelected={filter === 'all'}
            label={t('gallery.all')}
            onPress={() => setFilter('all')}
          />
          <Chip
            isSelected={filter === 'favourites'}
            label={t('gallery.favourites')}
            leading={<Heart color={heartColor} fill={heartColor} size={14} />}
            onPress={() => setFilter('favourites')}
          />
        </ChipBar>
      </View>
      {filteredPhotos.length > 0 || gallery.hasNextPage ? (
        <GalleryGrid
          bottomInset={bottomInset}
          filter={filter}
          gallery={gallery}
          key={filter}
          photos={filteredPhotos}
        />
      ) : (
        <ScrollContent refreshQueries={[gallery]}>
          <EmptyState
            icon={Heart}
            message={t(`gallery.noFavourites.${role}`)}
            tint="accent"
            title={t('gallery.noFavourites.title')}
          />
          {hasSelectionBar && <View style={styles.barSpace} />}
        </ScrollContent>
      )}
      {hasSelectionBar && filteredPhotos.length > 0 && (
        <View style={[styles.fade, { height: bottomInset }]}>
          <Gradient direction="vertical" stops={FADE_STOPS} />
        </View>
      )}
      {hasSelectionBar && <SelectionBar coupleId={gallery.coupleId} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.sm },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  barSpace: { height: SELECTION_BAR_CLEARANCE },
});
