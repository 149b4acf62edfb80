import type { Photo } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFilteredPhotos } from '../../hooks/use-gallery';
import { useSelectionSummary } from '../../hooks/use-selection';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Footer } from '../Footer';
import { Polaroids } from '../gallery/Polaroids';
import { ScrollContent } from '../ScrollContent';

/** Acknowledges a submitted selection. */
export function SelectionSent({
  coupleId,
  photos,
}: {
  coupleId: string;
  photos: readonly Photo[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count } = useSelectionSummary(coupleId);
  const favourites = useFilteredPhotos(coupleId, photos, 'favourites');
  const title = t('gallery.sent.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollContent hasFooter>
        <EmptyState
          illustration={<Polaroids photos={favourites} />}
          message={t('gallery.sent.message', { count })}
          title={title}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}
