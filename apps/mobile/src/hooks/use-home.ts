import { useOwnCoupleId } from '../stores/account-scope';
import { listPendingCards } from '../utils/pending-cards';
import { useAlbumOptions } from './use-album';
import { useCouple } from './use-couples';
import { useDeliveryLinks } from './use-delivery-links';
import { useGuideNotes } from './use-guide-notes';
import { useSongs } from './use-songs';
import { useLoadedStudioToday, useStudio } from './use-studio';

/** Starts all requests of Home at once. Only the couple is required to show the screen. */
export function useHome() {
  const coupleId = useOwnCoupleId();
  const couple = useCouple(coupleId);
  const studio = useStudio();
  const today = useLoadedStudioToday();
  const albumOptions = useAlbumOptions();
  const songs = useSongs(coupleId);
  const guideNotes = useGuideNotes();
  const links = useDeliveryLinks(coupleId);
  const cardQueries = [albumOptions, songs, guideNotes, links];

  const areCardsLoading = cardQueries.some((query) => !query.isFetched);
  const pendingCards =
    couple.data &&
    listPendingCards({
      couple: couple.data,
      albumOptions: albumOptions.data,
      songList: songs.data,
      guideNotes: guideNotes.data,
      links: links.data,
    });

  return {
    couple,
    today,
    /** Undefined while loading, so that the cards appear together. */
    pendingCards: areCardsLoading ? undefined : pendingCards,
    hasMissingCards: cardQueries.some((query) => query.isLoadingError),
    queries: [couple, studio, ...cardQueries],
  };
}
