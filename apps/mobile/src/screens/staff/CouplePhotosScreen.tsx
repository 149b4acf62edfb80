import { useTranslation } from 'react-i18next';

import { PhotoBrowser } from '../../components/gallery/PhotoBrowser';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SelectionCounter } from '../../components/selection/SelectionCounter';
import { useCouple } from '../../hooks/use-couples';
import { useGallery } from '../../hooks/use-gallery';
import type { ScreenProps } from '../../navigation/stack';
import { formatPartnerNames } from '../../utils/text';

export function CouplePhotosScreen({ route }: ScreenProps<'CouplePhotos'>) {
  const { t } = useTranslation();
  const { coupleId, filter } = route.params;
  const couple = useCouple(coupleId).data;
  const gallery = useGallery(coupleId);

  const header = (
    <StackHeader
      subtitle={gallery.data && t('common.photoCount', { count: gallery.photoCount })}
      title={couple ? formatPartnerNames(couple.partnerNames) : t('common.tabs.gallery')}
      trailing={gallery.data && <SelectionCounter coupleId={coupleId} />}
    />
  );
  return (
    <Screen header={header}>
      <PhotoBrowser gallery={gallery} initialFilter={filter} />
    </Screen>
  );
}
