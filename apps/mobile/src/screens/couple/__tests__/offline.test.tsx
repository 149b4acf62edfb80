import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes';
import { applyAndroidValueLimit, dumpStorage } from '../../../../dev/testing/app-storage';
import { createPhoto } from '../../../../dev/testing/factories/photos';
import { createSession } from '../../../../dev/testing/factories/sessions';
import { createProblemResponse, failNetwork, FakeApi } from '../../../../dev/testing/fake-api';
import { FakeGallery } from '../../../../dev/testing/fake-gallery';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';
import { findHeart, renderGallery } from '../../../../dev/testing/render-gallery';

const FAVOURITE_ROUTE = 'PUT /photos/{photoId}/favourite';

/** Returns an API on which each request of Home and Gallery ends in `reply`. */
function createFailingApi(reply: () => Response | Promise<never>) {
  return new FakeApi()
    .setReply('GET /healthz', reply)
    .setReply('GET /couples/{coupleId}', reply)
    .setReply('GET /couples/{coupleId}/photos', reply)
    .setReply('GET /couples/{coupleId}/selection', reply)
    .setReply(FAVOURITE_ROUTE, reply);
}

async function storeGallery(gallery: FakeGallery) {
  const { services } = await renderGallery(gallery);
  const lastPath = `/${gallery.photos.at(-1)?.id}/`;
  await waitFor(async () => expect((await dumpStorage()).includes(lastPath)).toBe(true), {
    timeout: 45_000,
    interval: 250,
  });
  return services;
}

function setHasNetwork({ connectivity }: FakeServices, hasNetwork: boolean) {
  act(() => connectivity.setHasNetwork(hasNetwork));
}

async function tapOffline(services: FakeServices, photoNumbers: number[]) {
  await findHeart(1);
  setHasNetwork(services, false);
  for (const photoNumber of photoNumbers) fireEvent.press(await findHeart(photoNumber));
  await screen.findByText(/waiting for a connection/);
}

async function restartOnGallery(services: FakeServices, api: FakeApi) {
  screen.unmount();
  await renderApp({ api, services });
  await pressControl('Gallery', 'tab');
}

async function signIn(api: FakeApi, accountId: string) {
  const session = createSession('couple', { token: 'new-token' });
  api.setReply('POST /auth/login', { ...session, account: { ...session.account, id: accountId } });
  await enterText('Phone number', '0532 123 45 67');
  await enterText('Password', 'password');
  await pressControl('Sign in');
  await pressControl('Gallery', 'tab');
}

beforeEach(applyAndroidValueLimit);

describe('a cold start', () => {
  it('shows 10,000 photos and the queue offline, with a 2 MB limit per value', async () => {
    const services = await storeGallery(new FakeGallery(10_000));
    await tapOffline(services, [1, 2]);

    await restartOnGallery(services, createFailingApi(failNetwork));

    expect(screen.getByText('10,000 photos')).toBeOnTheScreen();
    expect(screen.getByText('2 changes are waiting for a connection.')).toBeOnTheScreen();
    expect(await findHeart(2)).toBeChecked();
  });

  it('shows the stored gallery with the banner while the server returns 503', async () => {
    const services = await storeGallery(new FakeGallery(3));

    await restartOnGallery(
      services,
      createFailingApi(() => new Response(null, { status: 503 })),
    );

    expect(await screen.findByText(/Showing what was last loaded/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 3')).toBeOnTheScreen();
  });

  it('shows the stored gallery until the server’s arrives', async () => {
    const services = await storeGallery(new FakeGallery(3));

    await restartOnGallery(services, new FakeGallery(0).api);
    expect(screen.getByLabelText('Photo 3')).toBeOnTheScreen();

    expect(await screen.findByText('Your photos will appear here')).toBeOnTheScreen();
  });

  it('refetches a photo list of the same length that was stored a moment ago', async () => {
    const gallery = new FakeGallery(1);
    const services = await storeGallery(gallery);
    gallery.photos = [createPhoto(1, { thumbUrl: '/replaced' })];

    await restartOnGallery(services, gallery.api);

    await waitFor(() => expect(services.imageCache.cachedPaths).toContain('/replaced'));
  });
});

it('says at once that it is offline on a screen with nothing stored', async () => {
  const { services } = await renderApp({ role: 'couple', api: new FakeGallery(3).api });
  setHasNetwork(services, false);

  fireEvent.press(screen.getByRole('tab', { name: 'Gallery' }));

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  await screen.findByLabelText('Photo 1');
});

describe('queued taps', () => {
  it('are sent in order after a restart', async () => {
    const gallery = new FakeGallery(3);
    const { services } = await renderGallery(gallery);
    await tapOffline(services, [3, 2, 1, 2]);

    services.connectivity.hasNetwork = true;
    screen.unmount();
    await renderApp({ api: gallery.api, services });

    await waitFor(() =>
      expect(gallery.selection.favouritePhotoIds).toEqual(['photo-3', 'photo-1']),
    );
  });

  it('write no query to storage', async () => {
    const services = await storeGallery(new FakeGallery(3));
    const { setItem } = jest.mocked(AsyncStorage);
    setItem.mockClear();

    await tapOffline(services, [1]);

    const recordKeys = setItem.mock.calls.map(([key]) => key.replace(/#.*/, ''));
    expect(new Set(recordKeys)).toEqual(new Set(['offline:couple-account:selection']));
  });

  it('continue past a deleted photo, whose tile and heart go', async () => {
    const gallery = new FakeGallery(3);
    const { services } = await renderGallery(gallery);
    await tapOffline(services, [1, 2]);

    gallery.photos.shift();
    setHasNetwork(services, true);

    expect(await screen.findByText(/^1 change to your favourites wasn’t saved/)).toBeOnTheScreen();
    expect(await screen.findByText('2 photos')).toBeOnTheScreen();
    expect(screen.getByText('1 / 80')).toBeOnTheScreen();
    expect(gallery.selection.favouritePhotoIds).toEqual(['photo-2']);
  });

  it('are sent after the same account signs in again from an expired session', async () => {
    const gallery = new FakeGallery(3);
    const { api, services } = await renderGallery(gallery);
    await tapOffline(services, [2]);
    api.setReply(FAVOURITE_ROUTE, (request) =>
      request.headers.get('Authorization') === 'Bearer new-token'
        ? gallery.setFavourite(request)
        : createProblemResponse(401, 'unauthenticated'),
    );
    setHasNetwork(services, true);

    await signIn(api, 'couple-account');

    await waitFor(() => expect(gallery.selection.favouritePhotoIds).toEqual(['photo-2']));
  });
});

it('warns before an offline sign-out that queued taps are lost and pushes can continue', async () => {
  const { services } = await renderGallery(new FakeGallery(3));
  await tapOffline(services, [1, 2]);

  await pressControl('More', 'tab');
  await pressControl('Sign out');

  expect(await screen.findByText(/^2 changes .* will lose them/)).toBeOnTheScreen();
  expect(screen.getByText(/may keep getting your notifications/)).toBeOnTheScreen();
});

it('shows, keeps and sends nothing of a couple that signed out', async () => {
  const gallery = new FakeGallery(3);
  const services = await storeGallery(gallery);
  await tapOffline(services, [2]);
  await pressControl('More', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await waitFor(async () => expect(await dumpStorage()).not.toMatch(/offline:|photo-/));

  gallery.photos = [];
  setHasNetwork(services, true);
  await signIn(gallery.api, 'other-account');

  expect(screen.queryByLabelText('Photo 1')).toBeNull();
  await screen.findByText('Your photos will appear here');
  expect(services.imageCache.cachedPaths).toEqual([]);
  expect(gallery.api.listRequests(FAVOURITE_ROUTE)).toEqual([]);
});

it('prefetches thumbnails, stops offline and resumes on reconnect', async () => {
  const { services } = await renderApp({ role: 'couple', api: new FakeGallery(101).api });
  const prefetchImages = jest.spyOn(services.imageCache, 'prefetchImages');
  await pressControl('Gallery', 'tab');
  await waitFor(() => expect(services.imageCache.cachedPaths).toHaveLength(101));

  setHasNetwork(services, false);
  setHasNetwork(services, true);

  expect(prefetchImages.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true, false]);
});
