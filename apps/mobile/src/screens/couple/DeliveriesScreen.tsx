import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';

import { DeliveryCard } from '../../components/deliveries/DeliveryCard';
import { RequestLinkButton } from '../../components/deliveries/RequestLinkButton';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useDeliveryArt, useDeliveryLinks } from '../../hooks/use-delivery-links';
import { useOwnCoupleId } from '../../stores/account-scope';
import { selectLinkPhotos, sortOpenLinksFirst } from '../../utils/deliveries';

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const coupleId = useOwnCoupleId();
  const linksQuery = useDeliveryLinks(coupleId);
  const photos = selectLinkPhotos(
    useDeliveryArt(coupleId).data ?? [],
    linksQuery.data?.length ?? 0,
  );

  return (
    <Screen header={<StackHeader title={t('deliveries.title')} />}>
      <QueryView query={linksQuery}>
        {(links) => (
          <ScrollContent refreshQueries={[linksQuery]}>
            {links.length === 0 && (
              <EmptyState
                icon={Clapperboard}
                message={t('deliveries.empty.message')}
                tint="success"
                title={t('deliveries.empty.title')}
              />
            )}
            {sortOpenLinksFirst(links).map((link, index) => (
              <DeliveryCard key={link.id} link={link} photo={photos[index]} />
            ))}
            {links.some(({ state }) => state === 'expired') && <RequestLinkButton />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
