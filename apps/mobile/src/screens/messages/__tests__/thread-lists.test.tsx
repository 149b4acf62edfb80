import { screen } from '@testing-library/react-native';

import { createMessage, createThread } from '../../../../dev/testing/factories/threads';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import { FakeThread, renderThreadList } from '../../../../dev/testing/fake-thread';
import { pressControl } from '../../../../dev/testing/render-app';

const LIST_ROUTE = 'GET /couples/{coupleId}/threads';
const HOUR_MS = 3_600_000;

describe('Messages', () => {
  it('shows a skeleton, then an invitation to write', async () => {
    const server = new FakeThread('couple');
    const deferred = createDeferred();
    server.api.setReply(LIST_ROUTE, () => deferred.promise.then(() => createPage([])));
    await renderThreadList(server);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    deferred.resolve();
    await pressControl('Write to the studio');

    expect(await screen.findByRole('heading', { name: 'New request' })).toBeOnTheScreen();
  });

  it('loads the list on a retry after a failure', async () => {
    const server = new FakeThread('couple');
    server.api.setReply(LIST_ROUTE, createProblemResponse(404, 'not_found'));
    await renderThreadList(server);
    await screen.findByText('This didn’t load');

    server.api.setReply(LIST_ROUTE, createPage([server.thread]));
    await pressControl('Try again');

    expect(await screen.findByText('Could you soften the flare?')).toBeOnTheScreen();
  });

  it('marks an unread reply on the thread and on the tab', async () => {
    const server = new FakeThread('couple');
    server.addMessage({ authorRole: 'staff', text: 'Of course.\n\nTomorrow.' });
    await renderThreadList(server);

    expect(await screen.findByRole('button', { name: /Retouch/ })).toHaveTextContent(
      /5 Jul 2025.*Studio: Of course\. Tomorrow\..*Answered.*1 new reply/,
    );
    expect(screen.getByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
  });

  it('appends the next page and lists a thread that is on both pages once', async () => {
    const server = new FakeThread('couple');
    const messages = [createMessage({ text: 'When is the film ready?' })];
    const olderThread = createThread({ id: 'thread-2', category: 'delivery', messages });
    server.api.setReply(LIST_ROUTE, ({ url }) =>
      url.searchParams.has('cursor')
        ? createPage([server.thread, olderThread])
        : { items: [server.thread], nextCursor: 'page-2' },
    );
    await renderThreadList(server);

    await screen.findByText('When is the film ready?');
    expect(screen.getAllByText('Could you soften the flare?')).toHaveLength(1);
  });
});

describe('Inbox', () => {
  it('shows who waits and for how long, and counts open threads on the tab', async () => {
    const waitingSince = new Date(Date.now() - 3 * HOUR_MS).toISOString();
    await renderThreadList(new FakeThread('staff', { waitingSince }));

    expect(await screen.findByRole('button', { name: /Elif & Mert/ })).toHaveTextContent(
      /Retouch.*Waiting 3 hours/,
    );
    expect(screen.getByRole('tab', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
  });

  it.each([
    ['answered', 'Answered'],
    ['closed', 'Closed'],
  ] as const)('lists a thread that is %s only under its filter', async (status, label) => {
    await renderThreadList(new FakeThread('staff', { status }));
    await screen.findByText('Nobody is waiting');

    await pressControl(label, 'radio');

    expect(await screen.findByRole('button', { name: /Elif & Mert/ })).toBeOnTheScreen();
  });
});
