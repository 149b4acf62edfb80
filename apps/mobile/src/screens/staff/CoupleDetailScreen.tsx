import { CoupleHeader } from '../../components/couples/CoupleHeader';
import { CoverRow } from '../../components/couples/CoverRow';
import { CredentialsRow } from '../../components/couples/CredentialsRow';
import { PhotosRow } from '../../components/couples/PhotosRow';
import { StageCard } from '../../components/couples/StageCard';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FavouritesCard } from '../../components/selection/FavouritesCard';
import { UploadCard } from '../../components/upload/UploadCard';
import { useCouple } from '../../hooks/use-couples';
import type { ScreenProps } from '../../navigation/stack';

export function CoupleDetailScreen({ route }: ScreenProps<'CoupleDetail'>) {
  const coupleQuery = useCouple(route.params.coupleId);

  return (
    <Screen header={<CoupleHeader couple={coupleQuery.data} />}>
      <QueryView query={coupleQuery}>
        {(couple) => (
          <ScrollContent refreshQueries={[coupleQuery]}>
            <StageCard couple={couple} />
            <FavouritesCard couple={couple} />
            <UploadCard couple={couple} />
            <RowGroup>
              <PhotosRow couple={couple} />
              {couple.coverPhoto && <CoverRow coupleId={couple.id} photo={couple.coverPhoto} />}
              <CredentialsRow couple={couple} />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
