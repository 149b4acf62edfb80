import type { AlbumOption, Couple, DeliveryLink, GuideNote, SongList } from '@duvak/api-types';

import { isAlbumOffered, listAlbumChoices } from './album';
import { getStageNumber } from './couples';

export type PendingCard =
  | { kind: 'favourites'; count: number; limit: number }
  | { kind: 'links'; openLinks: DeliveryLink[] }
  | { kind: 'album'; isDraft: boolean }
  | { kind: 'songs'; count: number; limit: number }
  | { kind: 'guide'; count: number };

/** A list that is undefined has not loaded, and produces no card. */
export interface PendingCardSources {
  couple: Couple;
  albumOptions?: AlbumOption[];
  songList?: SongList;
  guideNotes?: GuideNote[];
  links?: DeliveryLink[];
}

/** Returns what the couple can do next, the most urgent first. */
export function listPendingCards({
  couple,
  albumOptions = [],
  songList,
  guideNotes = [],
  links = [],
}: PendingCardSources) {
  const cards: PendingCard[] = [];
  const openLinks = links.filter(({ state }) => state === 'open');

  if (isSelectionPending(couple)) {
    cards.push({ kind: 'favourites', count: couple.favouriteCount, limit: couple.favouriteLimit });
  }
  if (openLinks.length > 0) {
    cards.push({ kind: 'links', openLinks });
  }
  if (isAlbumPending(couple, albumOptions)) {
    cards.push({ kind: 'album', isDraft: couple.albumDesignStatus === 'draft' });
  }
  if (songList && !songList.isLocked && songList.items.length < songList.songLimit) {
    cards.push({ kind: 'songs', count: songList.items.length, limit: songList.songLimit });
  }
  if (guideNotes.length > 0 && getStageNumber(couple.stage) < getStageNumber('shot')) {
    cards.push({ kind: 'guide', count: guideNotes.length });
  }
  return cards;
}

function isSelectionPending({ photoCount, selectionStatus, stage }: Couple) {
  if (photoCount === 0 || selectionStatus === 'submitted') return false;
  return selectionStatus === 'reopened' || stage !== 'delivered';
}

function isAlbumPending({ albumDesignStatus, stage }: Couple, options: AlbumOption[]) {
  if (stage === 'delivered') return false;
  if (albumDesignStatus) return albumDesignStatus === 'draft';
  return (
    getStageNumber(stage) >= getStageNumber('editing') && isAlbumOffered(listAlbumChoices(options))
  );
}
