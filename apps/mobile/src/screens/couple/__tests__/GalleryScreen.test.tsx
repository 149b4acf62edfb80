import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createPhotos } from '../../../../dev/testing/factories/photos';
import { failNetwork } from '../../../../dev/testing/fake-api';
import { createDeferred, FakeGallery } from '../../../../dev/testing/fake-gallery';
import { pressControl } from '../../../../dev/testing/render-app';
import { findHeart, renderGallery } from '../../../../dev/testing/render-gallery';
import { GalleryGrid } from '../../../components/gallery/GalleryGrid';

const PHOTOS_ROUTE = 'GET /couples/{coupleId}/photos';
const FAVOURITE_ROUTE = 'PUT /photos/{photoId}/favourite';

describe('loading', () => {
  it('shows the empty state, without the selection bar, before any upload', async () => {
    await renderGallery(new FakeGallery(0));

    expect(await screen.findByText('Your photos will appear here')).toBeOnTheScreen();
    expect(screen.queryByText('Send selection')).toBeNull();
  });

  it('offers a retry after a failure', async () => {
    const gallery = new FakeGallery(2);
    gallery.api.setReply(PHOTOS_ROUTE, failNetwork);
    await renderGallery(gallery);
    await screen.findByText(/can’t reach the studio/);

    gallery.api.setReply(PHOTOS_ROUTE, (request) => gallery.listPhotos(request));
    await pressControl('Try again');

    expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
  });

  it('shows the first page and the full count while later pages load', async () => {
    const gallery = new FakeGallery(1284);
    const laterPages = createDeferred();
    gallery.api.setReply(PHOTOS_ROUTE, async (request) => {
      if (request.url.searchParams.has('cursor')) await laterPages.promise;
      return gallery.listPhotos(request);
    });
    await renderGallery(gallery);

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
    expect(await screen.findByText('1,284 photos')).toBeOnTheScreen();
    laterPages.resolve();
  });

  it('loads the rest in pages of 1,000 without scrolling', async () => {
    const { api } = await renderGallery(new FakeGallery(1284));
    const listLimits = () =>
      api.listRequests(PHOTOS_ROUTE).map(({ url }) => url.searchParams.get('limit'));

    await waitFor(() => expect(listLimits()).toEqual(['100', '1000', '1000']));
  });

  it('keeps the first page and resumes after a later page fails', async () => {
    const gallery = new FakeGallery(101, { favouritePhotoIds: ['photo-1', 'photo-101'] });
    gallery.api.setReply(PHOTOS_ROUTE, (request) =>
      request.url.searchParams.has('cursor') ? failNetwork() : gallery.listPhotos(request),
    );
    await renderGallery(gallery);
    await pressControl('Favourites', 'radio');
    await screen.findByText(/can’t reach the studio/);
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();

    gallery.api.setReply(PHOTOS_ROUTE, (request) => gallery.listPhotos(request));
    await pressControl('Try again');

    expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
  });

  it('shows new photos after a pull', async () => {
    const gallery = new FakeGallery(1);
    await renderGallery(gallery);
    await screen.findByText('1 photo');

    gallery.photos = createPhotos(2);
    const grid = screen.UNSAFE_getByType(GalleryGrid);
    fireEvent(within(grid).UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
  });
});

describe('hearts', () => {
  it('updates the heart and the counter, with haptics, before the server answers', async () => {
    const gallery = new FakeGallery(3);
    const tapReply = gallery.delayTapReplies();
    const { services } = await renderGallery(gallery);

    fireEvent.press(await findHeart(2));

    expect(await findHeart(2)).toBeChecked();
    expect(screen.getByText('1 / 80')).toBeOnTheScreen();
    expect(services.haptics.played).toEqual(['selection']);
    tapReply.resolve();
  });

  it('shows "Limit reached" and keeps the count', async () => {
    await renderGallery(new FakeGallery(3, { favouriteLimit: 1, favouritePhotoIds: ['photo-1'] }));

    fireEvent.press(await findHeart(2));

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(await findHeart(2)).not.toBeChecked();
  });

  it('keeps a tap that did not reach the server, and says that it is waiting', async () => {
    const gallery = new FakeGallery(3);
    gallery.api.setReply(FAVOURITE_ROUTE, failNetwork);
    await renderGallery(gallery);

    fireEvent.press(await findHeart(2));

    expect(await screen.findByText('1 change is waiting for a connection.')).toBeOnTheScreen();
    expect(await findHeart(2)).toBeChecked();
  });

  it('shows the partner’s favourite after the server refuses a tap', async () => {
    const gallery = new FakeGallery(3, { favouriteLimit: 1 });
    await renderGallery(gallery);
    const heart = await findHeart(2);

    gallery.changeSelection({ favouritePhotoIds: ['photo-3'] });
    fireEvent.press(heart);

    expect(await screen.findByText('Limit reached')).toBeOnTheScreen();
    await waitFor(async () => expect(await findHeart(3)).toBeChecked());
  });
});

describe('the Favourites filter', () => {
  it('lists only favourites', async () => {
    await renderGallery(new FakeGallery(5, { favouritePhotoIds: ['photo-2', 'photo-4'] }));

    await pressControl('Favourites', 'radio');

    expect(await screen.findAllByLabelText(/^Photo \d/)).toHaveLength(2);
  });

  it('has its own empty state', async () => {
    await renderGallery(new FakeGallery(5));

    await pressControl('Favourites', 'radio');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('the selection bar', () => {
  it('says why nothing can be sent without a favourite', async () => {
    await renderGallery(new FakeGallery(3));

    expect(await screen.findByLabelText('Send selection')).toBeDisabled();
    expect(screen.getByText(/choose your first favourite/)).toBeOnTheScreen();
  });

  it('shows the lock, with disabled hearts, after submission', async () => {
    await renderGallery(
      new FakeGallery(3, { status: 'submitted', favouritePhotoIds: ['photo-1'] }),
    );

    expect(await findHeart(2)).toBeDisabled();
    expect(screen.getByText('Selection sent')).toBeOnTheScreen();
  });

  it('says that the studio has reopened the selection', async () => {
    await renderGallery(new FakeGallery(3, { status: 'reopened', favouritePhotoIds: ['photo-1'] }));

    expect(await findHeart(2)).toBeEnabled();
    expect(screen.getByText(/Reopened by the studio/)).toBeOnTheScreen();
  });
});
