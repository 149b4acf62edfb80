import { CoupleHeader } from '../../components/couples/CoupleHeader';
import { CoverRow } from '../../components/couples/CoverRow';
import { CredentialsRow } from '../../components/couples/CredentialsRow';
import {
  AlbumDesignRow,
  ClipMusicRow,
  DeliveryLinksRow,
} from '../../components/couples/JourneyRows';
import { PhotosRow } from '../../components/couples/PhotosRow';
import { StageCard } from '../../components/couples/StageCard';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FavouritesCard } from '../../components/selection/FavouritesCard';
import { UploadCard } from '../../components/upload/UploadCard';
import { useAlbumDesign } from '../../hooks/use-album';
import { useCouple } from '../../hooks/use-couples';
import { useDeliveryLinks } from '../../hooks/use-delivery-links';
import { useSongs } from '../../hooks/use-songs';
import type { ScreenProps } from '../../navigation/stack';

export function CoupleDetailScreen({ route }: ScreenProps<'CoupleDetail'>) {
  const { coupleId } = route.params;
  const coupleQuery = useCouple(coupleId);
  const summaryQueries = [useAlbumDesign(coupleId), useDeliveryLinks(coupleId), useSongs(coupleId)];

  return (
    <Screen header={<CoupleHeader couple={coupleQuery.data} />}>
      <QueryView query={coupleQuery}>
        {(couple) => (
          <ScrollContent refreshQueries={[coupleQuery, ...summaryQueries]}>
            <StageCard couple={couple} />
            <FavouritesCard couple={couple} />
            <UploadCard couple={couple} />
            <RowGroup>
              <AlbumDesignRow coupleId={coupleId} />
              <DeliveryLinksRow coupleId={coupleId} />
              <ClipMusicRow coupleId={coupleId} />
              <CredentialsRow couple={couple} />
            </RowGroup>
            <RowGroup>
              <PhotosRow couple={couple} />
              {couple.coverPhoto && <CoverRow coupleId={couple.id} photo={couple.coverPhoto} />}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
