import type { Couple } from '@duvak/api-types';

import { createCouple } from '../../../dev/testing/factories/couples';
import {
  ALBUM_OPTIONS,
  createDeliveryLink,
  createGuideNote,
  createSongList,
  LINEN,
} from '../../../dev/testing/factories/journey';
import { listPendingCards, type PendingCardSources } from '../pending-cards';

function listKinds(couple: Partial<Couple>, sources?: Partial<PendingCardSources>) {
  return listPendingCards({ couple: createCouple(couple), ...sources }).map(({ kind }) => kind);
}

it('orders the cards by urgency', () => {
  const actual = listKinds(
    { photoCount: 5, albumDesignStatus: 'draft' },
    {
      songList: createSongList(1),
      guideNotes: [createGuideNote(1)],
      links: [createDeliveryLink()],
    },
  );

  expect(actual).toEqual(['favourites', 'links', 'album', 'songs', 'guide']);
});

it.each<[Partial<Couple>, string[]]>([
  [{ stage: 'selection', photoCount: 0 }, []],
  [{ stage: 'shot', photoCount: 5 }, ['favourites']],
  [{ stage: 'selection', photoCount: 5, selectionStatus: 'submitted' }, []],
  [{ stage: 'delivered', photoCount: 5 }, []],
  [{ stage: 'delivered', photoCount: 5, selectionStatus: 'reopened' }, ['favourites']],
])('asks for favourites while they are due: %j gives %j', (couple, expected) => {
  expect(listKinds(couple)).toEqual(expected);
});

it.each<[Partial<Couple>, string[]]>([
  [{ stage: 'shot' }, []],
  [{ stage: 'editing' }, ['album']],
  [{ stage: 'agreement', albumDesignStatus: 'draft' }, ['album']],
  [{ stage: 'selection', albumDesignStatus: 'submitted' }, []],
  [{ stage: 'selection', albumDesignStatus: 'accepted' }, []],
  [{ stage: 'delivered' }, []],
])('asks for an album design while it is due: %j gives %j', (couple, expected) => {
  expect(listKinds(couple, { albumOptions: ALBUM_OPTIONS })).toEqual(expected);
});

it('does not ask for an album design while the studio offers no colour', () => {
  expect(listKinds({ stage: 'selection' }, { albumOptions: [LINEN] })).toEqual([]);
});

it('does not announce an expired link', () => {
  expect(listKinds({}, { links: [createDeliveryLink({ state: 'expired' })] })).toEqual([]);
});

it.each([
  ['full', createSongList(3)],
  ['locked', createSongList(1, { isLocked: true })],
])('does not ask for songs when the list is %s', (_, songList) => {
  expect(listKinds({}, { songList })).toEqual([]);
});

it('does not offer the guide after the shoot', () => {
  expect(listKinds({ stage: 'shot' }, { guideNotes: [createGuideNote(1)] })).toEqual([]);
});
