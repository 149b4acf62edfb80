import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { LinkCard } from '../../components/couples/LinkCard';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useDeliveryLinks } from '../../hooks/use-delivery-links';
import type { ScreenProps } from '../../navigation/stack';

export function CoupleLinksScreen({ navigation, route }: ScreenProps<'CoupleLinks'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const linksQuery = useDeliveryLinks(coupleId);
  const addAction = {
    label: t('couples.links.add'),
    onPress: () => navigation.navigate('LinkEditor', { coupleId }),
  };

  const header = (
    <CoupleSubheader
      coupleId={coupleId}
      title={t('couples.links.title')}
      trailing={<IconButton {...addAction} icon={Plus} variant="primary" />}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={linksQuery}>
        {(links) => (
          <ScrollContent refreshQueries={[linksQuery]}>
            {links.map((link) => (
              <LinkCard coupleId={coupleId} key={link.id} link={link} />
            ))}
            {links.length === 0 && (
              <EmptyState
                action={{ ...addAction, label: t('couples.links.addFirst') }}
                icon={Link}
                message={t('couples.links.emptyMessage')}
                title={t('couples.links.none')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
