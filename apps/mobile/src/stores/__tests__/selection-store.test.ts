import type { Selection } from '@duvak/api-types';

import { flushPromises } from '../../../dev/testing/app-storage';
import { createSelection } from '../../../dev/testing/factories/photos';
import { createNetworkError, createResponseError } from '../../services/api-error';
import {
  createSelectionStore,
  FIRST_RETRY_DELAY_MS,
  type FavouriteTap,
  type SelectionSnapshot,
} from '../selection-store';

const LIMIT_ERROR = createResponseError(409, { code: 'favourite_limit_reached' });

interface SentTap extends FavouriteTap {
  accept: (selection: Selection) => void;
  refuse: (error: Error) => void;
}

function createLoadedStore(selection?: Partial<Selection>, snapshot?: SelectionSnapshot) {
  const sentTaps: SentTap[] = [];
  const onTapsRefused = jest.fn();
  const session = new AbortController();
  const store = createSelectionStore({
    snapshot,
    saveSnapshot: () => {},
    sendTap: (tap) => new Promise((accept, refuse) => sentTaps.push({ ...tap, accept, refuse })),
    onTapsRefused,
    signal: session.signal,
  });
  store.getState().receiveSelection(createSelection(selection));
  store.getState().setIsPaused(false);
  const listFavourites = () => [...store.getState().favouriteIds];
  return { ...store.getState(), store, sentTaps, onTapsRefused, session, listFavourites };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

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

it('reverts a refused tap and sends the next one', async () => {
  const { toggleFavourite, sentTaps, listFavourites } = createLoadedStore();
  toggleFavourite('a');
  toggleFavourite('b');
  await flushPromises();

  sentTaps[0]?.refuse(LIMIT_ERROR);
  await flushPromises();

  expect(listFavourites()).toEqual(['b']);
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
  const { toggleFavourite, syncPendingTaps, sentTaps, session } = createLoadedStore();
  toggleFavourite('a');
  toggleFavourite('b');
  await flushPromises();

  session.abort();
  sentTaps[0]?.accept(createSelection({ favouritePhotoIds: ['a'], version: 2 }));
  await syncPendingTaps();

  expect(sentTaps).toHaveLength(1);
});

it('reports the refusals of one replay together', async () => {
  const { toggleFavourite, setIsPaused, sentTaps, onTapsRefused } = createLoadedStore();
  setIsPaused(true);
  toggleFavourite('a');
  toggleFavourite('b');
  await flushPromises();
  setIsPaused(false);

  for (const index of [0, 1]) {
    await flushPromises();
    sentTaps[index]?.refuse(LIMIT_ERROR);
  }
  await flushPromises();

  expect(onTapsRefused.mock.calls).toEqual([[[LIMIT_ERROR, LIMIT_ERROR], true]]);
});

it.each([
  ['a lost response', createNetworkError()],
  ['a server error', createResponseError(500, { code: 'internal_error' })],
  ['a proxy’s 403', createResponseError(403, '<html>')],
])('sends a tap again after %s', async (_cause, error) => {
  const { toggleFavourite, sentTaps } = createLoadedStore();
  await flushPromises();
  toggleFavourite('a');
  await flushPromises();

  sentTaps[0]?.refuse(error);
  await flushPromises();
  expect(sentTaps).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(sentTaps).toMatchObject([{ photoId: 'a' }, { photoId: 'a' }]);
});

it('hides pending taps once the partner has submitted the selection', () => {
  const { toggleFavourite, receiveSelection, listFavourites } = createLoadedStore();
  toggleFavourite('a');

  receiveSelection(createSelection({ status: 'submitted', favouritePhotoIds: ['b'], version: 3 }));

  expect(listFavourites()).toEqual(['b']);
});

it('prefers the server’s selection to a restored one with a higher version', () => {
  const snapshot = { selection: createSelection({ version: 9 }), pendingTaps: [] };

  const { listFavourites } = createLoadedStore({ favouritePhotoIds: ['a'], version: 2 }, snapshot);

  expect(listFavourites()).toEqual(['a']);
});
