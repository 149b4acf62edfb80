import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockAppState } from '../../../dev/testing/app-state';
import { createPhoto } from '../../../dev/testing/factories/photos';
import { COUPLE_ID } from '../../../dev/testing/factories/sessions';
import { createPage } from '../../../dev/testing/fake-api';
import { createDeferred, FakeGallery } from '../../../dev/testing/fake-gallery';
import { pressControl, renderApp } from '../../../dev/testing/render-app';
import { findHeart, renderGallery } from '../../../dev/testing/render-gallery';
import { listEventTargets } from '../live-event-targets';

const PHOTOS_ROUTE = 'GET /couples/{coupleId}/photos';

async function renderLiveGallery() {
  const setAppState = mockAppState();
  const gallery = new FakeGallery(3);
  const app = await renderGallery(gallery);
  await findHeart(1);

  function favouriteOnPartnerPhone(photoNumber: number) {
    const photoIds = gallery.photos.slice(photoNumber - 1, photoNumber).map(({ id }) => id);
    gallery.changeSelection({ favouritePhotoIds: photoIds });
  }
  function receiveHeartEvents() {
    for (const type of ['selection', 'couple']) {
      app.sockets.getLatest().receiveEvent({ type, coupleId: COUPLE_ID });
    }
  }
  return { ...app, gallery, setAppState, favouriteOnPartnerPhone, receiveHeartEvents };
}

function waitUntilFavourite(photoNumber: number) {
  return waitFor(async () => expect(await findHeart(photoNumber)).toBeChecked());
}

test('a partner’s heart appears without a request for the photo list', async () => {
  const { api, favouriteOnPartnerPhone, receiveHeartEvents } = await renderLiveGallery();
  const requestCount = api.listRequests(PHOTOS_ROUTE).length;

  favouriteOnPartnerPhone(2);
  receiveHeartEvents();

  await waitUntilFavourite(2);
  expect(api.listRequests(PHOTOS_ROUTE)).toHaveLength(requestCount);
});

test('a partner’s heart does not revert a pending tap', async () => {
  const { gallery, favouriteOnPartnerPhone, receiveHeartEvents } = await renderLiveGallery();
  const tapReplies = gallery.delayTapReplies();
  fireEvent.press(await findHeart(1));

  favouriteOnPartnerPhone(2);
  receiveHeartEvents();

  await waitUntilFavourite(2);
  expect(await findHeart(1)).toBeChecked();
  tapReplies.resolve();
});

test('the socket closes in the background, and a missed change shows on return', async () => {
  const { sockets, setAppState, favouriteOnPartnerPhone } = await renderLiveGallery();
  setAppState('background');
  expect(sockets.getLatest().isClosed).toBe(true);

  favouriteOnPartnerPhone(3);
  setAppState('active');
  sockets.getLatest().acceptConnection();

  expect(sockets.opened).toHaveLength(2);
  await waitUntilFavourite(3);
});

test('a new connection does not repeat the request of a loading photo list', async () => {
  const gallery = new FakeGallery(3);
  const deferred = createDeferred();
  gallery.api.setReply(PHOTOS_ROUTE, () => deferred.promise.then(() => createPage(gallery.photos)));
  const { api, sockets } = await renderGallery(gallery);
  await waitFor(() => expect(api.listRequests(PHOTOS_ROUTE)).toHaveLength(1));

  gallery.changeSelection({ favouritePhotoIds: ['photo-3'] });
  sockets.getLatest().acceptConnection();
  deferred.resolve();

  await waitUntilFavourite(3);
  expect(api.listRequests(PHOTOS_ROUTE)).toHaveLength(1);
});

test('photos published before the connection was ready appear', async () => {
  const { gallery, sockets } = await renderLiveGallery();

  gallery.photos.push(createPhoto(4));
  sockets.getLatest().acceptConnection();

  expect(await findHeart(4)).toBeOnTheScreen();
});

test('the socket reopens at once when the network returns', async () => {
  const { services, sockets } = await renderLiveGallery();
  act(() => services.connectivity.setHasNetwork(false));
  act(() => services.connectivity.setHasNetwork(true));

  expect(sockets.opened.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('signing out closes the socket', async () => {
  const { sockets } = await renderLiveGallery();
  await pressControl('More', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');

  await screen.findByLabelText('Password');
  expect(sockets.opened.map((socket) => socket.isClosed)).toEqual([true]);
});

test('close code 4401 ends the session', async () => {
  const { services, sockets } = await renderLiveGallery();
  act(() => sockets.getLatest().closeFromServer(4401));

  expect(await screen.findByText(/session has/)).toBeOnTheScreen();
  await waitFor(() => expect(services.tokenStorage.token).toBeNull());
});

test('no socket opens while signed out', async () => {
  const { sockets } = await renderApp();

  expect(sockets.opened).toEqual([]);
});

test.each(['cart_reminder', 'constructor'])('the unknown event type %s is ignored', (type) => {
  expect(listEventTargets({ type, coupleId: COUPLE_ID })).toEqual([]);
});

test('an event names only the queries of its own couple', () => {
  const targets = listEventTargets({ type: 'photos', coupleId: 'couple-2' });

  expect(targets).toEqual([{ queryKey: ['photos', 'couple-2'] }]);
});
