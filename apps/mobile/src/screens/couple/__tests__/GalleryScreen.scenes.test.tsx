import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/testing/factories/photos';
import { COUPLE_ID } from '../../../../dev/testing/factories/sessions';
import { createDeferred, FakeGallery } from '../../../../dev/testing/fake-gallery';
import { FakeSceneGallery } from '../../../../dev/testing/fake-scene-gallery';
import { listImagePaths } from '../../../../dev/testing/list-image-paths';
import { pressControl } from '../../../../dev/testing/render-app';
import { findHeart, renderGallery } from '../../../../dev/testing/render-gallery';

const PHOTOS_EVENT = { type: 'photos', coupleId: COUPLE_ID };

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

function delayLaterPages(gallery: FakeGallery) {
  const deferred = createDeferred();
  gallery.api.setReply('GET /couples/{coupleId}/photos', async (request) => {
    if (request.url.searchParams.has('cursor')) await deferred.promise;
    return gallery.listPhotos(request);
  });
  return deferred;
}

describe('scene headers', () => {
  it('name and count each scene, and the photos without one', async () => {
    await renderGallery(new FakeSceneGallery({ Portraits: 2, '': 1 }));

    expect(await findHeading('Portraits')).toBeOnTheScreen();
    expect(screen.getByText('2 photos')).toBeOnTheScreen();
    expect(await findHeading('More moments')).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  it('are absent, like the chips, in a gallery without scenes', async () => {
    await renderGallery(new FakeGallery(3));
    await findHeart(1);

    expect(screen.queryByText('More moments')).toBeNull();
  });

  it('count the photos of pages that are still loading', async () => {
    const gallery = new FakeSceneGallery({ Portraits: 150, Ceremony: 50 });
    delayLaterPages(gallery);
    await renderGallery(gallery);

    expect(await screen.findByText('150 photos')).toBeOnTheScreen();
  });
});

describe('a scene chip', () => {
  it('scrolls to its scene offline', async () => {
    const { services } = await renderGallery(new FakeSceneGallery({ Portraits: 70, Ceremony: 30 }));
    await findHeart(1);
    act(() => services.connectivity.setHasNetwork(false));
    expect(screen.queryByLabelText('Photo 71')).toBeNull();

    await pressControl('Ceremony', 'button');

    expect(await screen.findByLabelText('Photo 71')).toBeOnTheScreen();
  });

  it('scrolls to its scene once that page has loaded', async () => {
    const gallery = new FakeSceneGallery({ Portraits: 150, Ceremony: 50 });
    const laterPages = delayLaterPages(gallery);
    await renderGallery(gallery);

    await pressControl('Ceremony', 'button');
    laterPages.resolve();

    expect(await screen.findByLabelText('Photo 151')).toBeOnTheScreen();
  });
});

it('shows the scene and the capture time in the viewer, without the staff menu', async () => {
  const gallery = new FakeGallery(0);
  gallery.photos = [createPhoto(1, { scene: 'Portraits', capturedAt: '2027-06-12T15:42:00Z' })];
  await renderGallery(gallery);

  await pressControl('Photo 1');

  expect(await screen.findByText('Portraits · 18:42')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo actions')).toBeNull();
});

it('opens the shoot guide from an empty gallery', async () => {
  await renderGallery(new FakeGallery(0));
  await screen.findByText('Your photos will appear here');

  await pressControl('Read the shoot guide');

  expect(await findHeading('Shoot guide')).toBeOnTheScreen();
});

describe('when staff change a cached photo', () => {
  it('shows its replacement at the same position, still a favourite', async () => {
    const gallery = new FakeSceneGallery({ Portraits: 3 }, { favouritePhotoIds: ['photo-2'] });
    const { sockets } = await renderGallery(gallery);
    await findHeart(2);

    gallery.replacePhoto('photo-2');
    sockets.getLatest().receiveEvent(PHOTOS_EVENT);

    await waitFor(() =>
      expect(listImagePaths(screen.getByLabelText('Photo 2'))).toEqual([
        '/photos/photo-2/renditions/thumbnail?v=2',
      ]),
    );
    expect(await findHeart(2)).toBeChecked();
  });

  it('drops a deleted photo with its queued favourite, and sends the rest of the queue', async () => {
    const gallery = new FakeSceneGallery({ '': 3 });
    const { connectivity } = (await renderGallery(gallery)).services;
    await findHeart(1);
    act(() => connectivity.setHasNetwork(false));
    for (const photoNumber of [1, 3]) fireEvent.press(await findHeart(photoNumber));
    await screen.findByText('2 / 80');

    gallery.deletePhotos(['photo-1']);
    act(() => connectivity.setHasNetwork(true));

    expect(await screen.findByText('2 photos')).toBeOnTheScreen();
    expect(await screen.findByText('1 / 80')).toBeOnTheScreen();
    expect(listImagePaths(screen.getByLabelText('Photo 1'))[0]).toContain('photo-2');
    await waitFor(() => expect(gallery.selection.favouritePhotoIds).toEqual(['photo-3']));
  });

  it('moves an open viewer from a deleted photo to the next', async () => {
    const gallery = new FakeSceneGallery({ '': 3 });
    const { sockets } = await renderGallery(gallery);
    await pressControl('Photo 2');
    await screen.findByText('2 of 3');

    gallery.deletePhotos(['photo-2']);
    sockets.getLatest().receiveEvent(PHOTOS_EVENT);

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });
});
