import { useTranslation } from 'react-i18next';

import { PhotoBrowser } from '../../components/gallery/PhotoBrowser';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGallery } from '../../hooks/use-gallery';
import { useOwnCoupleId } from '../../stores/account-scope';

export function GalleryScreen() {
  const { t } = useTranslation();
  const gallery = useGallery(useOwnCoupleId());
  const photoCountText = gallery.photoCount > 0 && (
    <Text color="textSecondary" variant="secondary">
      {t('common.photoCount', { count: gallery.photoCount })}
    </Text>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.gallery')} trailing={photoCountText} />}>
      <PhotoBrowser gallery={gallery} />
    </Screen>
  );
}
