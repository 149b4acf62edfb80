import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes';
import { flushPromises } from '../../../../dev/testing/app-storage';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import {
  FakeThread,
  listIdempotencyKeys,
  openThread,
  renderThread,
  renderThreadList,
  SEND_ROUTE,
} from '../../../../dev/testing/fake-thread';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';

const CREATE_ROUTE = 'POST /couples/{coupleId}/threads';
const REQUEST_TEXT = 'Is linen available?';

/** A terminated process runs no effect cleanup, so the writes of unmounting are undone. */
async function restartOnMessages({ api }: FakeThread, services: FakeServices) {
  await act(flushPromises);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await flushPromises();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  await renderApp({ api, services });
  await pressControl(/^Messages/, 'tab');
}

async function sendReply(text: string) {
  await enterText('Write a reply', text);
  await pressControl('Send');
}

async function fillRequest(server: FakeThread) {
  const app = await renderThreadList(server);
  await pressControl('New request');
  await pressControl('Album cover', 'radio');
  await enterText('Your message', REQUEST_TEXT);
  return app;
}

async function openRequestField() {
  await waitFor(() => expect(screen.queryByLabelText('Your message')).toBeNull());
  await pressControl('New request');
  return screen.findByLabelText('Your message');
}

describe('after a restart', () => {
  it('restores the draft of a reply', async () => {
    const server = new FakeThread('couple');
    const { services } = await renderThread(server);
    await enterText('Write a reply', 'One more thing');

    await restartOnMessages(server, services);
    await openThread();

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('One more thing');
  });

  it('retries a failed reply with its first key', async () => {
    const server = new FakeThread('couple');
    server.api.setReply(SEND_ROUTE, createProblemResponse(429, 'internal_error'));
    const { services } = await renderThread(server);
    await sendReply('Thank you');
    await screen.findByText(/^Not sent\./);
    server.api.setReply(SEND_ROUTE, (request) => server.storeReply(request));

    await restartOnMessages(server, services);
    await openThread();
    await pressControl('Try again');

    await waitFor(() => expect(server.thread.messages[1]?.text).toBe('Thank you'));
    const [firstKey, secondKey] = listIdempotencyKeys(server.api.listRequests(SEND_ROUTE));
    expect(secondKey).toBe(firstKey);
  });

  it('shows an interrupted reply that the server stored once, as sent', async () => {
    const server = new FakeThread('couple');
    const deferred = createDeferred();
    server.api.setReply(SEND_ROUTE, (request) => {
      const message = server.storeReply(request);
      return deferred.promise.then(() => message);
    });
    const { services } = await renderThread(server);
    await sendReply('Thank you');
    await waitFor(() => expect(server.thread.messages).toHaveLength(2));

    await restartOnMessages(server, services);
    await openThread();

    await waitFor(() => expect(screen.getAllByText('21:14')).toHaveLength(2));
    expect(screen.getAllByText('Thank you')).toHaveLength(1);
    expect(screen.queryByText(/^Not sent/)).toBeNull();
    deferred.resolve();
  });

  it('sends a failed new request again with its content and its first key', async () => {
    const server = new FakeThread('couple');
    server.api.setReply(CREATE_ROUTE, createProblemResponse(404, 'not_found'));
    const { services } = await fillRequest(server);
    await pressControl('Send to studio');
    await screen.findByText('This is no longer available.');
    server.api.setReply(CREATE_ROUTE, server.thread);

    await restartOnMessages(server, services);
    await pressControl('New request');
    await pressControl('Send to studio');

    await screen.findByLabelText('Write a reply');
    const requests = server.api.listRequests(CREATE_ROUTE);
    expect(requests[1]?.body).toEqual({
      category: 'album_cover',
      text: REQUEST_TEXT,
      photoIds: [],
    });
    expect(new Set(listIdempotencyKeys(requests)).size).toBe(1);
  });
});

describe('the next new request', () => {
  it('holds the text of one that failed after the user had left', async () => {
    const server = new FakeThread('couple');
    const deferred = createDeferred();
    server.api.setReply(CREATE_ROUTE, () =>
      deferred.promise.then(() => createProblemResponse(404, 'not_found')),
    );
    await fillRequest(server);
    await pressControl('Send to studio');
    await waitFor(() => expect(server.api.listRequests(CREATE_ROUTE)).toHaveLength(1));

    await pressControl('Back');
    deferred.resolve();
    await screen.findByText('This is no longer available.');

    expect(await openRequestField()).toHaveDisplayValue(REQUEST_TEXT);
  });

  it('is empty after one was sent', async () => {
    const server = new FakeThread('couple');
    server.api.setReply(CREATE_ROUTE, server.thread);
    await fillRequest(server);
    await pressControl('Send to studio');
    await screen.findByLabelText('Write a reply');

    await pressControl('Back');

    expect(await openRequestField()).toHaveDisplayValue('');
  });

  it('is empty after one was discarded', async () => {
    await fillRequest(new FakeThread('couple'));

    await pressControl('Back');
    await pressControl('Discard');

    expect(await openRequestField()).toHaveDisplayValue('');
  });
});
