import BookHeart from 'lucide-react-native/icons/book-heart';
import { useTranslation } from 'react-i18next';

import { AlbumStatusBadge } from '../../components/album/AlbumStatusBadge';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { DesignReview } from '../../components/couples/DesignReview';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAlbumDesign } from '../../hooks/use-album';
import type { ScreenProps } from '../../navigation/stack';

export function DesignReviewScreen({ route }: ScreenProps<'DesignReview'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const designQuery = useAlbumDesign(coupleId);
  const status = designQuery.data?.design?.status;

  const header = (
    <CoupleSubheader
      coupleId={coupleId}
      title={t('couples.design.title')}
      trailing={status && <AlbumStatusBadge status={status} />}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={designQuery}>
        {({ design }) =>
          design ? (
            <DesignReview coupleId={coupleId} design={design} query={designQuery} />
          ) : (
            <ScrollContent refreshQueries={[designQuery]}>
              <EmptyState
                icon={BookHeart}
                message={t('couples.design.empty.message')}
                title={t('couples.design.empty.title')}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
