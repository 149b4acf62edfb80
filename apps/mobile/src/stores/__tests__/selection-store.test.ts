import type { Selection } from '@duvak/api-types';

import { createSelection } from '../../../dev/testing/factories/photos';
import { createSelectionStore, type FavouriteTap } from '../selection-store';

interface SentTap extends FavouriteTap {
  accept: (selection: Selection) => void;
  refuse: (error: Error) => void;
}

function createLoadedStore(selection?: Partial<Selection>) {
  const sentTaps: SentTap[] = [];
  const onTapReverted = jest.fn();
  const session = new AbortController();
  const store = createSelectionStore({
    sendTap: (tap) => new Promise((accept, refuse) => sentTaps.push({ ...tap, accept, refuse })),
    onTapReverted,
    signal: session.signal,
  });
  store.getState().receiveSelection(createSelection(selection));
  const listFavourites = () => [...store.getState().favouriteIds];
  return { ...store.getState(), store, sentTaps, onTapReverted, session, listFavourites };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

it('shows a tap before the server answers', () => {
  const { toggleFavourite, listFavourites } = createLoadedStore({ favouritePhotoIds: ['a'] });

  toggleFavourite('b');
  toggleFavourite('a');

  expect(listFavourites()).toEqual(['b']);
});

it('sends the next tap only after the previous one is answered', async () => {
  const { toggleFavourite, sentTaps } = createLoadedStore();
  toggleFavourite('a');
  toggleFavourite('a');
  await flushPromises();
  expect(sentTaps).toMatchObject([{ photoId: 'a', isFavourite: true }]);

  sentTaps[0]?.accept(createSelection({ favouritePhotoIds: ['a'], version: 2 }));
  await flushPromises();

  expect(sentTaps).toMatchObject([{ isFavourite: true }, { photoId: 'a', isFavourite: false }]);
});

it('does not show the answer to a tap that a later tap has undone', async () => {
  const { toggleFavourite, sentTaps, listFavourites } = createLoadedStore();
  toggleFavourite('a');
  toggleFavourite('a');
  await flushPromises();

  sentTaps[0]?.accept(createSelection({ favouritePhotoIds: ['a'], version: 2 }));
  await flushPromises();

  expect(listFavourites()).toEqual([]);
});

it('reverts a refused tap, reports its reason and sends the next one', async () => {
  const { toggleFavourite, sentTaps, listFavourites, onTapReverted } = createLoadedStore();
  const reason = new Error('refused');
  toggleFavourite('a');
  toggleFavourite('b');
  await flushPromises();

  sentTaps[0]?.refuse(reason);
  await flushPromises();

  expect(listFavourites()).toEqual(['b']);
  expect(onTapReverted.mock.calls).toEqual([[reason]]);
  expect(sentTaps[1]).toMatchObject({ photoId: 'b' });
});

it('counts pending taps toward the limit', () => {
  const { toggleFavourite } = createLoadedStore({ favouriteLimit: 1 });

  expect(['a', 'b', 'a', 'b'].map(toggleFavourite)).toEqual([
    'queued',
    'limitReached',
    'queued',
    'queued',
  ]);
});

it('queues no tap after submission', () => {
  const { toggleFavourite, store } = createLoadedStore({ status: 'submitted' });

  expect(toggleFavourite('a')).toBe('locked');
  expect(store.getState().pendingTaps).toEqual([]);
});

it('applies pending taps on top of the partner’s change', () => {
  const { toggleFavourite, receiveSelection, listFavourites } = createLoadedStore();
  toggleFavourite('a');

  receiveSelection(createSelection({ favouritePhotoIds: ['b'], version: 2 }));

  expect(listFavourites()).toEqual(['b', 'a']);
});

it('ignores a selection that is older than the stored one', () => {
  const { receiveSelection, listFavourites } = createLoadedStore({
    favouritePhotoIds: ['a'],
    version: 3,
  });

  receiveSelection(createSelection({ version: 2 }));

  expect(listFavourites()).toEqual(['a']);
});

it('sends no queued tap after the session has ended', async () => {
  const { toggleFavourite, waitUntilSynced, sentTaps, session } = createLoadedStore();
  toggleFavourite('a');
  toggleFavourite('b');
  await flushPromises();

  session.abort();
  sentTaps[0]?.accept(createSelection({ favouritePhotoIds: ['a'], version: 2 }));
  await waitUntilSynced();

  expect(sentTaps).toHaveLength(1);
});
