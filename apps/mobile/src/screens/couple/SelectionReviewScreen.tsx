import type { Photo } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { GalleryGrid } from '../../components/gallery/GalleryGrid';
import { GallerySkeleton } from '../../components/gallery/GallerySkeleton';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SelectionCounter } from '../../components/selection/SelectionCounter';
import { SelectionSent } from '../../components/selection/SelectionSent';
import { SubmitSelectionFooter } from '../../components/selection/SubmitSelectionFooter';
import { Text } from '../../components/Text';
import { useGallery, useRetainedPhotos, type Gallery } from '../../hooks/use-gallery';
import { useSelectionSummary } from '../../hooks/use-selection';
import { useOwnCoupleId } from '../../stores/account-scope';

export function SelectionReviewScreen() {
  const { t } = useTranslation();
  const coupleId = useOwnCoupleId();
  const gallery = useGallery(coupleId);
  const { status } = useSelectionSummary(coupleId);
  const counter = status && <SelectionCounter coupleId={coupleId} />;

  return (
    <Screen header={<StackHeader title={t('gallery.review.title')} trailing={counter} />}>
      <QueryView query={gallery} skeleton={<GallerySkeleton />}>
        {(photos) =>
          status === 'submitted' ? (
            <SelectionSent coupleId={coupleId} photos={photos} />
          ) : (
            <Review gallery={gallery} photos={photos} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Review({ gallery, photos }: { gallery: Gallery; photos: readonly Photo[] }) {
  const { t } = useTranslation();
  const { coupleId } = gallery;
  const { count } = useSelectionSummary(coupleId);
  const favourites = useRetainedPhotos(coupleId, photos, 'favourites');
  const [hasChanged, setHasChanged] = useState(false);

  function reportChange() {
    setHasChanged(true);
    AccessibilityInfo.announceForAccessibility(t('gallery.review.changed'));
  }

  return (
    <>
      {hasChanged ? (
        <Banner
          icon={RefreshCw}
          message={t('gallery.review.changed')}
          style={styles.notice}
          tint="warning"
        />
      ) : (
        <Text color="textSecondary" style={styles.notice} variant="secondary">
          {t('gallery.review.hint')}
        </Text>
      )}
      <GalleryGrid bottomInset={0} filter="favourites" gallery={gallery} photos={favourites} />
      <SubmitSelectionFooter
        coupleId={coupleId}
        isLoadingFavourites={gallery.hasNextPage && favourites.length < count}
        onSelectionChanged={reportChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
