import type { FavouriteInput, Photo, Selection } from '@duvak/api-types';

import { createCouple } from './factories/couples';
import { createPhotos, createSelection } from './factories/photos';
import { createProblemResponse, FakeApi, type RecordedRequest } from './fake-api';

/** Returns a promise that stays pending until `resolve` is called, to delay a reply. */
export function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** One couple's photos and selection behind `api`. A test can change them as another phone would. */
export class FakeGallery {
  photos: Photo[];
  selection: Selection;

  readonly api = new FakeApi()
    .setReply('GET /couples/{coupleId}', () => this.getCouple())
    .setReply('GET /couples/{coupleId}/photos', (request) => this.listPhotos(request))
    .setReply('GET /couples/{coupleId}/selection', () => this.selection)
    .setReply('PUT /photos/{photoId}/favourite', (request) => this.setFavourite(request))
    .setReply('POST /couples/{coupleId}/selection/submit', ({ body }) =>
      (body as { version: number }).version === this.selection.version
        ? this.changeSelection({ status: 'submitted' })
        : createProblemResponse(409, 'selection_changed'),
    )
    .setReply('POST /couples/{coupleId}/selection/reopen', () =>
      this.changeSelection({ status: 'reopened' }),
    );

  constructor(photoCount: number, selection?: Partial<Selection>) {
    this.photos = createPhotos(photoCount);
    this.selection = createSelection(selection);
  }

  getCouple() {
    const { favouriteCount, favouriteLimit, status: selectionStatus } = this.selection;
    const photoCount = this.photos.length;
    return createCouple({ favouriteCount, favouriteLimit, selectionStatus, photoCount });
  }

  changeSelection(changes: Partial<Selection>) {
    const { favouriteCount, version, ...unchanged } = this.selection;
    this.selection = createSelection({ ...unchanged, ...changes, version: version + 1 });
    return this.selection;
  }

  /** Taps take effect, and are answered, once the result is resolved. */
  delayTapReplies() {
    const deferred = createDeferred();
    this.api.setReply('PUT /photos/{photoId}/favourite', async (request) => {
      await deferred.promise;
      return this.setFavourite(request);
    });
    return deferred;
  }

  listPhotos({ url: { searchParams } }: RecordedRequest) {
    const photos = searchParams.has('isFavourite')
      ? this.photos.filter(({ id }) => this.selection.favouritePhotoIds.includes(id))
      : this.photos;
    const start = Number(searchParams.get('cursor'));
    const end = start + Number(searchParams.get('limit'));
    return { items: photos.slice(start, end), nextCursor: end < photos.length ? `${end}` : null };
  }

  setFavourite({ url, body }: RecordedRequest) {
    const photoId = url.pathname.split('/')[2] ?? '';
    if (!this.photos.some(({ id }) => id === photoId))
      return createProblemResponse(404, 'not_found');
    const otherIds = this.selection.favouritePhotoIds.filter((id) => id !== photoId);
    const { isFavourite } = body as FavouriteInput;
    if (isFavourite && otherIds.length >= this.selection.favouriteLimit) {
      return createProblemResponse(409, 'favourite_limit_reached');
    }
    return this.changeSelection({
      favouritePhotoIds: isFavourite ? [...otherIds, photoId] : otherIds,
    });
  }
}
