import type { Photo } from '@duvak/api-types';
import { colors } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useFilteredPhotos, type Gallery, type PhotoFilter } from '../../hooks/use-gallery';
import { useGalleryScenes } from '../../hooks/use-gallery-scenes';
import { useAccountScope } from '../../stores/account-scope';
import { EmptyState } from '../EmptyState';
import { Gradient } from '../Gradient';
import type { PhotoManagement } from '../photo-management/SceneActions';
import { QueryView } from '../QueryView';
import { ScrollContent } from '../ScrollContent';
import { SELECTION_BAR_CLEARANCE, SelectionBar } from '../selection/SelectionBar';
import { GalleryChips } from './GalleryChips';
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
  /** Adds the staff's actions on photos and scenes. */
  management?: PhotoManagement;
}

/** The body of a gallery screen in every state. The couple also gets the selection bar. */
export function PhotoBrowser({ gallery, ...props }: PhotoBrowserProps) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const navigation = useNavigation();
  const guideAction = { label: t('home.guide'), onPress: () => navigation.navigate('ShootGuide') };
  return (
    <QueryView query={gallery} skeleton={<GallerySkeleton hasFilters />}>
      {(photos) =>
        photos.length > 0 ? (
          <FilteredPhotos {...props} gallery={gallery} photos={photos} />
        ) : (
          <ScrollContent refreshQueries={[gallery]}>
            <EmptyState
              action={role === 'couple' ? guideAction : undefined}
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
  management,
}: PhotoBrowserProps & { photos: readonly Photo[] }) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const [filter, setFilter] = useState(initialFilter);
  const filteredPhotos = useFilteredPhotos(gallery.coupleId, photos, filter);
  const hasSelectionBar = role === 'couple';
  const bottomInset = useBottomInset() + (hasSelectionBar ? SELECTION_BAR_CLEARANCE : 0);
  const scenes = useGalleryScenes(gallery, filteredPhotos, filter);

  return (
    <>
      <GalleryChips
        filter={filter}
        isLoadingPages={gallery.hasNextPage && !gallery.nextPageError}
        onChangeFilter={setFilter}
        scenes={scenes}
      />
      {filteredPhotos.length > 0 || gallery.hasNextPage ? (
        <GalleryGrid
          bottomInset={bottomInset}
          filter={filter}
          gallery={gallery}
          key={filter}
          management={management}
          photos={filteredPhotos}
          scenes={scenes}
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
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  barSpace: { height: SELECTION_BAR_CLEARANCE },
});
