import BookHeart from 'lucide-react-native/icons/book-heart';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AlbumDesignForm } from '../../components/album/AlbumDesignForm';
import { AlbumDesignSummary } from '../../components/album/AlbumDesignSummary';
import { AlbumStatusBadge } from '../../components/album/AlbumStatusBadge';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAlbumDesign, useAlbumOptions } from '../../hooks/use-album';
import { useCouple } from '../../hooks/use-couples';
import { useOwnCoupleId } from '../../stores/account-scope';
import { isAlbumOffered, listAlbumChoices } from '../../utils/album';
import { formatPartnerNames } from '../../utils/text';

export function AlbumDesignScreen() {
  const { t } = useTranslation();
  const coupleId = useOwnCoupleId();
  const designQuery = useAlbumDesign(coupleId);
  const optionsQuery = useAlbumOptions();
  const coupleQuery = useCouple(coupleId);
  const queries = [designQuery, optionsQuery, coupleQuery];
  const design = designQuery.data?.design;
  const combinedQuery = {
    data: designQuery.data && optionsQuery.data && coupleQuery.data,
    error: designQuery.error ?? optionsQuery.error ?? coupleQuery.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  const choices = listAlbumChoices(optionsQuery.data ?? [], design);
  const statusBadge = design && <AlbumStatusBadge status={design.status} />;

  return (
    <Screen header={<StackHeader title={t('album.title')} trailing={statusBadge} />}>
      <QueryView query={combinedQuery}>
        {({ partnerNames }) => {
          if (design?.status === 'accepted') {
            return (
              <ScrollContent refreshQueries={queries}>
                <AlbumDesignSummary design={design} />
                <Banner icon={Lock} message={t('album.acceptedNotice')} tint="success" />
              </ScrollContent>
            );
          }
          if (!isAlbumOffered(choices)) {
            return (
              <ScrollContent refreshQueries={queries}>
                <EmptyState
                  icon={BookHeart}
                  message={t('album.empty.message')}
                  tint="accent"
                  title={t('album.empty.title')}
                />
              </ScrollContent>
            );
          }
          return (
            <AlbumDesignForm
              choices={choices}
              defaultText={formatPartnerNames(partnerNames)}
              design={design}
              refreshQueries={queries}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
