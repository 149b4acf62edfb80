import { screen } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../dev/testing/fake-api';
import {
  FakeThread,
  listIdempotencyKeys,
  renderThreadList,
} from '../../../../dev/testing/fake-thread';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const CREATE_ROUTE = 'POST /couples/{coupleId}/threads';

async function renderMessagesTab() {
  const server = new FakeThread('couple');
  server.api.setReply(CREATE_ROUTE, server.thread);
  await renderThreadList(server);
  return server;
}

async function fillRequest() {
  const server = await renderMessagesTab();
  await pressControl('New request');
  await pressControl('Album cover', 'radio');
  await enterText('Your message', ' Is linen available? ');
  return server;
}

/** Resolves with the request bodies once the new thread shows. */
async function sendRequest({ api }: FakeThread) {
  await pressControl('Send to studio');
  await screen.findByLabelText('Write a reply');
  return api.listRequests(CREATE_ROUTE).map(({ body }) => body);
}

it('sends at most 3 photos, in the order of picking, and opens the thread', async () => {
  const server = await fillRequest();
  await pressControl('Add photos');
  for (const number of [4, 1, 2, 3]) await pressControl(`Photo ${number}`, 'checkbox');
  await pressControl('Done');

  const photoIds = ['photo-4', 'photo-1', 'photo-2'];
  expect(await sendRequest(server)).toEqual([
    { category: 'album_cover', text: 'Is linen available?', photoIds },
  ]);
});

it('names a missing category and a text over the limit, and sends nothing', async () => {
  const { api } = await renderMessagesTab();
  await pressControl('New request');
  await enterText('Your message', 'a'.repeat(1001));

  await pressControl('Send to studio');

  expect(await screen.findByText('Choose what your request is about.')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

it.each([
  ['the same key for the same text', 'Is linen available?', 1],
  ['a new key for an edited text', 'Is velvet available?', 2],
])('keeps the input after a failure and uses %s', async (_, text, expected) => {
  const server = await fillRequest();
  server.api.setReply(CREATE_ROUTE, createProblemResponse(404, 'not_found'));
  await pressControl('Send to studio');
  await screen.findByText('This is no longer available.');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(/Is linen available/);

  server.api.setReply(CREATE_ROUTE, server.thread);
  await enterText('Your message', text);
  await sendRequest(server);

  expect(new Set(listIdempotencyKeys(server.api.listRequests(CREATE_ROUTE))).size).toBe(expected);
});

it('asks before discarding typed text', async () => {
  await fillRequest();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('starts from Retouch in the viewer with that photo', async () => {
  const server = await renderMessagesTab();
  await pressControl('Gallery', 'tab');
  await pressControl('Photo 2');
  await pressControl('Retouch');
  await enterText('Your message', 'Less flare, please');

  expect(await sendRequest(server)).toEqual([
    { category: 'retouch', text: 'Less flare, please', photoIds: ['photo-2'] },
  ]);
});

it('starts from "Delete our account" with the request written', async () => {
  const server = await renderMessagesTab();
  await pressControl('More', 'tab');
  await pressControl('Delete our account');
  await pressControl('Write the request');

  expect(await sendRequest(server)).toEqual([
    { category: 'other', text: 'Please delete our account and all of our data.', photoIds: [] },
  ]);
});
