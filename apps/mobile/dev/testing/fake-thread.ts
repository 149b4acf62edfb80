import type { Message, MessageInput, Role, ThreadDetail } from '@duvak/api-types';
import { screen } from '@testing-library/react-native';

import { createMessage, createThread } from './factories/threads';
import { createPage, type RecordedRequest } from './fake-api';
import { FakeGallery } from './fake-gallery';
import { pressControl, renderApp } from './render-app';

export const SEND_ROUTE = 'POST /threads/{threadId}/messages';

/** One thread and a gallery of 4 photos behind `api`, as the account of `role` sees them. */
export class FakeThread {
  thread: ThreadDetail;
  private readonly gallery = new FakeGallery(4);

  readonly api = this.gallery.api
    .setReply('GET /healthz', {})
    .setReply('GET /badges', () => ({
      unreadNotificationCount: 0,
      unreadReplyCount: this.thread.unreadReplyCount,
      openThreadCount: Number(this.thread.status === 'open'),
    }))
    .setReply('GET /couples/{coupleId}/threads', () => createPage([this.thread]))
    .setReply('GET /threads', ({ url }) =>
      createPage(url.searchParams.get('status') === this.thread.status ? [this.thread] : []),
    )
    .setReply('GET /threads/{threadId}', () => this.thread)
    .setReply('POST /threads/{threadId}/read', () => {
      this.thread.unreadReplyCount = 0;
      return undefined;
    })
    .setReply('POST /threads/{threadId}/close', () =>
      Object.assign(this.thread, { status: 'closed' }),
    )
    .setReply(SEND_ROUTE, (request) => this.storeReply(request));

  constructor(
    readonly role: Role,
    overrides?: Partial<ThreadDetail>,
  ) {
    this.thread = createThread(overrides);
  }

  addMessage(overrides: Partial<Message>) {
    const { messages, unreadReplyCount } = this.thread;
    const message = createMessage({ id: `message-${messages.length + 1}`, ...overrides });
    const isFromStaff = message.authorRole === 'staff';
    this.thread = createThread({
      ...this.thread,
      status: isFromStaff ? 'answered' : 'open',
      unreadReplyCount: unreadReplyCount + Number(isFromStaff),
      messages: [...messages, message],
    });
    return message;
  }

  storeReply({ headers, body }: RecordedRequest) {
    const { text, photoIds } = body as MessageInput;
    return this.addMessage({
      authorRole: this.role,
      text,
      photos: this.gallery.photos.filter(({ id }) => photoIds?.includes(id)),
      idempotencyKey: headers.get('Idempotency-Key') ?? undefined,
    });
  }
}

/** Renders the app on the Messages or the Inbox tab. */
export async function renderThreadList({ api, role }: FakeThread) {
  const app = await renderApp({ role, api });
  await pressControl(role === 'staff' ? /^Inbox/ : /^Messages/, 'tab');
  return app;
}

export async function openThread() {
  await pressControl(/Retouch/);
  await screen.findByLabelText('Write a reply');
}

export async function renderThread(server: FakeThread) {
  const app = await renderThreadList(server);
  await openThread();
  return app;
}

export function listIdempotencyKeys(requests: RecordedRequest[]) {
  return requests.map(({ headers }) => headers.get('Idempotency-Key'));
}
