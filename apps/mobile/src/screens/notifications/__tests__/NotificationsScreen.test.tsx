import { act, screen, waitFor } from '@testing-library/react-native';

import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import { createNotification, FakeNotifications } from '../../../../dev/testing/fake-notifications';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';
import { findHeart } from '../../../../dev/testing/render-gallery';

const PHOTOS_TEXT = 'New photos are in your gallery';

async function renderList({ api }: FakeNotifications) {
  const app = await renderApp({ role: 'couple', api });
  await pressControl(/^Notifications/);
  return app;
}

function createTwoUnread() {
  return new FakeNotifications([
    createNotification(),
    createNotification({ id: 'notification-2', type: 'links_open' }),
  ]);
}

test('a skeleton shows until the empty state does', async () => {
  const server = new FakeNotifications();
  const reply = createDeferred();
  server.api.setReply('GET /notifications', () => reply.promise.then(() => createPage([])));
  await renderList(server);
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  reply.resolve();

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = new FakeNotifications([createNotification()]);
  server.api.setReply('GET /notifications', createProblemResponse(404, 'not_found'));
  await renderList(server);
  await screen.findByText('This didn’t load');

  server.api.setReply('GET /notifications', createPage(server.items));
  await pressControl('Try again');

  expect(await screen.findByText(PHOTOS_TEXT)).toBeOnTheScreen();
});

test('each notification shows its time in the phone’s zone, and whether it is unread', async () => {
  const sentAt = new Date().toISOString();
  await renderList(
    new FakeNotifications([
      createNotification({ id: 'notification-2', type: 'links_open', sentAt }),
      createNotification({ read: true }),
    ]),
  );

  expect(await screen.findByText('12 June 2020, 14:30')).toBeOnTheScreen();
  expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('opening a notification shows its subject and lowers the count on the bell', async () => {
  await renderList(createTwoUnread());
  await pressControl(new RegExp(PHOTOS_TEXT));
  await findHeart(1);
  await pressControl('Home', 'tab');

  expect(await screen.findByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});

test('marking all as read clears every mark and the icon badge', async () => {
  const { services } = await renderList(createTwoUnread());
  await screen.findByText('2 unread');

  await pressControl('Mark all as read');

  expect(await screen.findByText('All marked as read')).toBeOnTheScreen();
  await waitFor(() => expect(services.push.badgeCount).toBe(0));
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('marking all as read is disabled offline', async () => {
  const { services } = await renderList(createTwoUnread());
  await screen.findByText('2 unread');

  act(() => services.connectivity.setHasNetwork(false));

  expect(screen.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
});

test('the end of the list loads the next page', async () => {
  const server = new FakeNotifications();
  const olderPage = createPage([createNotification({ id: 'older', type: 'stage_changed' })]);
  server.api.setReply('GET /notifications', ({ url }) =>
    url.searchParams.has('cursor') ? olderPage : { items: [createNotification()], nextCursor: '1' },
  );
  await renderList(server);

  expect(await screen.findByText('Your timeline was updated')).toBeOnTheScreen();
});

test('a live event adds a notification to the open list', async () => {
  const server = new FakeNotifications();
  const { sockets } = await renderList(server);
  await screen.findByText('Nothing new yet');

  server.items = [createNotification()];
  sockets.getLatest().receiveEvent({ type: 'notifications' });

  expect(await screen.findByText(PHOTOS_TEXT)).toBeOnTheScreen();
});
