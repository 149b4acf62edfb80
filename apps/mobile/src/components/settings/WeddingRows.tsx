import type { Couple } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useDeliveryLinks } from '../../hooks/use-delivery-links';
import { useOwnCoupleId } from '../../stores/account-scope';
import { JourneyRow } from '../home/JourneyRow';
import { RowGroup } from '../RowGroup';

/** The entries of the couple's screens. Deliveries is absent until a link is published. */
export function WeddingRows({ couple }: { couple: Couple | undefined }) {
  const { t } = useTranslation();
  const links = useDeliveryLinks(useOwnCoupleId()).data ?? [];
  const albumStatus = couple?.albumDesignStatus;
  return (
    <RowGroup>
      {links.length > 0 && <JourneyRow route="Deliveries" title={t('deliveries.title')} />}
      <JourneyRow
        route="AlbumDesign"
        subtitle={albumStatus && t(`album.statuses.${albumStatus}`)}
        title={t('album.title')}
      />
      <JourneyRow route="Songs" title={t('songs.title')} />
      <JourneyRow route="ShootGuide" title={t('guide.title')} />
    </RowGroup>
  );
}
