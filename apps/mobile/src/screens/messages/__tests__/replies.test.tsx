import { act, screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, failNetwork } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import {
  FakeThread,
  listIdempotencyKeys,
  openThread,
  renderThread,
  SEND_ROUTE,
} from '../../../../dev/testing/fake-thread';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const COMPOSER_LABEL = 'Write a reply';

async function sendReply(text: string) {
  await enterText(COMPOSER_LABEL, text);
  await pressControl('Send');
}

async function waitForDelivery(server: FakeThread, messageCount: number) {
  await waitFor(() => expect(server.thread.messages).toHaveLength(messageCount));
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
}

/** Sends "Thank you", which fails. The server accepts later requests. */
async function renderFailedReply() {
  const server = new FakeThread('couple');
  server.api.setReply(SEND_ROUTE, createProblemResponse(429, 'internal_error'));
  await renderThread(server);
  await sendReply('Thank you');
  await screen.findByText(/^Not sent\./);
  server.api.setReply(SEND_ROUTE, (request) => server.storeReply(request));
  return server;
}

function countDistinctKeys({ api }: FakeThread) {
  return new Set(listIdempotencyKeys(api.listRequests(SEND_ROUTE))).size;
}

it('shows replies at once and sends them one at a time, in order', async () => {
  const server = new FakeThread('couple');
  const deferred = createDeferred();
  server.api.setReply(SEND_ROUTE, (request) =>
    deferred.promise.then(() => server.storeReply(request)),
  );
  await renderThread(server);

  await sendReply(' First ');
  await sendReply('Second');
  await waitFor(() => expect(server.api.listRequests(SEND_ROUTE)).toHaveLength(1));
  expect(screen.getAllByText('Sending…')).toHaveLength(2);
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');

  deferred.resolve();
  await waitForDelivery(server, 3);
  expect(server.thread.messages.slice(1).map(({ text }) => text)).toEqual(['First', 'Second']);
  expect(screen.getAllByText('First')).toHaveLength(1);
});

it('gives two replies with the same text different keys', async () => {
  const server = new FakeThread('couple');
  await renderThread(server);

  await sendReply('Yes');
  await sendReply('Yes');

  await waitForDelivery(server, 3);
  expect(countDistinctKeys(server)).toBe(2);
});

it('shows the thread as answered after a staff reply', async () => {
  await renderThread(new FakeThread('staff'));

  await sendReply('Of course.');

  expect(await screen.findByText('Answered')).toBeOnTheScreen();
});

it('retries with the key of the failed request', async () => {
  const server = await renderFailedReply();

  await pressControl('Try again');

  await waitForDelivery(server, 2);
  expect(countDistinctKeys(server)).toBe(1);
  expect(screen.getAllByText('Thank you')).toHaveLength(1);
});

it.each([
  ['Thank you', 1],
  ['Thank you both', 2],
])('sends a failed reply edited to "%s" with %i distinct keys', async (text, expected) => {
  const server = await renderFailedReply();

  await pressControl('Edit');
  await sendReply(text);

  await waitForDelivery(server, 2);
  expect(countDistinctKeys(server)).toBe(expected);
});

it('keeps the current draft when a failed reply is edited', async () => {
  await renderFailedReply();
  await enterText(COMPOSER_LABEL, 'One more thing');

  await pressControl('Edit');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(/^Thank you\sOne more thing$/);
});

it('replaces a reply whose response was lost with the stored copy', async () => {
  const server = new FakeThread('couple');
  server.api.setReply(SEND_ROUTE, (request) => server.storeReply(request) && failNetwork());
  await renderThread(server);

  await sendReply('Thank you');

  await waitFor(() => expect(screen.getAllByText('21:14')).toHaveLength(2));
  expect(screen.getAllByText('Thank you')).toHaveLength(1);
  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

it('keeps a failed reply and a draft after the user leaves the thread', async () => {
  await renderFailedReply();
  await enterText(COMPOSER_LABEL, 'One more thing');

  await pressControl('Back');
  await screen.findByText('Not sent');
  await openThread();

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('One more thing');
});

it('counts code points and names the limit for a longer reply', async () => {
  await renderThread(new FakeThread('couple'));
  await enterText(COMPOSER_LABEL, '💍'.repeat(1000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

  await enterText(COMPOSER_LABEL, '💍'.repeat(1002));

  expect(screen.getByText('A message holds up to 1,000 characters. Remove 2.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables sending offline and says why', async () => {
  const { services } = await renderThread(new FakeThread('couple'));
  await enterText(COMPOSER_LABEL, 'Thank you');

  act(() => services.connectivity.setHasNetwork(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/^Sending needs a connection/)).toBeOnTheScreen();
});

it('sends the attached photos that were not removed', async () => {
  const server = new FakeThread('couple');
  await renderThread(server);
  await pressControl('Add photos');
  await pressControl('Photo 3', 'checkbox');
  await pressControl('Photo 2', 'checkbox');
  await pressControl('Done');

  await pressControl('Remove photo 1');
  await sendReply('This one too');

  await waitForDelivery(server, 2);
  expect(server.thread.messages[1]?.photoIds).toEqual(['photo-2']);
});
