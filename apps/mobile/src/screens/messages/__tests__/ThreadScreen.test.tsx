import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/testing/factories/photos';
import { createMessage } from '../../../../dev/testing/factories/threads';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { FakeThread, renderThread, renderThreadList } from '../../../../dev/testing/fake-thread';
import { pressControl } from '../../../../dev/testing/render-app';

const READ_ROUTE = 'POST /threads/{threadId}/read';
const WITH_PHOTO = { messages: [createMessage({ photos: [createPhoto(2)] })] };

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('shows each day once, and the author and local time of a reply', async () => {
  const server = new FakeThread('couple');
  const reply = { authorRole: 'staff', staffName: 'Lale Aydın' } as const;
  server.addMessage({ ...reply, sentAt: '2025-07-05T21:30:00Z' });
  server.addMessage({ ...reply, sentAt: '2025-07-06T08:05:00Z' });
  await renderThread(server);

  expect(screen.getByText('Started 5 July 2025')).toBeOnTheScreen();
  expect(screen.getAllByText('6 July 2025')).toHaveLength(1);
  expect(screen.getByText('Lale Aydın · 00:30')).toBeOnTheScreen();
});

it('starts a long thread at its newest message', async () => {
  const server = new FakeThread('couple');
  for (let number = 1; number <= 500; number++) server.addMessage({ text: `Reply ${number}` });
  await renderThread(server);

  expect(screen.getByText('Reply 500')).toBeOnTheScreen();
  expect(screen.queryByText('Reply 1')).toBeNull();
});

it('clears the unread mark and the tab badge when it opens', async () => {
  await renderThread(new FakeThread('couple', { unreadReplyCount: 2 }));
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('2 new replies')).toBeNull());
});

describe('a reply that arrives', () => {
  async function receiveReply({ isAppFocused }: { isAppFocused: boolean }) {
    const server = new FakeThread('couple');
    const { services } = await renderThread(server);
    await waitFor(() => expect(server.api.listRequests(READ_ROUTE)).toHaveLength(1));
    act(() => focusManager.setFocused(isAppFocused));
    server.addMessage({ authorRole: 'staff', text: 'Both are updated.' });
    // A reconnection refetches the thread.
    act(() => services.connectivity.setHasNetwork(false));
    act(() => services.connectivity.setHasNetwork(true));
    await screen.findByText('Both are updated.');
    return server;
  }

  it('is marked as read while the thread is in front', async () => {
    const server = await receiveReply({ isAppFocused: true });

    // One request each for the opening, the reconnection and the reply.
    await waitFor(() => expect(server.api.listRequests(READ_ROUTE)).toHaveLength(3));
  });

  it('stays unread until the app returns from the background', async () => {
    const server = await receiveReply({ isAppFocused: false });
    expect(server.thread.unreadReplyCount).toBe(1);

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(server.thread.unreadReplyCount).toBe(0));
  });
});

it('opens an attached photo in the viewer', async () => {
  await renderThread(new FakeThread('couple', WITH_PHOTO));
  expect(screen.queryByText('DSC_0002.jpg')).toBeNull();

  await pressControl('Photo 1');

  expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
});

it('says that an attached photo has been deleted', async () => {
  const messages = [createMessage({ photoIds: ['deleted-photo'] })];
  await renderThread(new FakeThread('couple', { messages }));

  expect(screen.getByText('1 photo removed · 21:14')).toBeOnTheScreen();
});

it('says that a reply reopens a closed thread', async () => {
  await renderThread(new FakeThread('couple', { status: 'closed' }));

  expect(screen.getByText('This request is closed. A reply reopens it.')).toBeOnTheScreen();
});

it('shows an error instead of a thread that no longer exists', async () => {
  const server = new FakeThread('couple');
  server.api.setReply('GET /threads/{threadId}', createProblemResponse(404, 'not_found'));
  await renderThreadList(server);

  await pressControl(/Retouch/);

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

describe('for staff', () => {
  it('shows the filename of an attached photo', async () => {
    await renderThread(new FakeThread('staff', WITH_PHOTO));

    expect(screen.getByText('DSC_0002.jpg')).toBeOnTheScreen();
  });

  it('links to the couple', async () => {
    await renderThread(new FakeThread('staff'));

    await pressControl('View couple');

    expect(await screen.findByText(/12 Jun 2027/)).toBeOnTheScreen();
  });

  it('closes the thread after a confirmation and removes it from the Inbox', async () => {
    const server = new FakeThread('staff');
    await renderThread(server);
    await pressControl('Close request');
    await screen.findByText(/last message has no reply yet/);
    expect(server.thread.status).toBe('open');

    await pressControl('Close request');
    await screen.findByText('Request closed');
    await pressControl('Back');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });
});
