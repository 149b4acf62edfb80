import type { Badges, Notification } from '@duvak/api-types';

import type { PushMessage } from '../../src/services/push-service';
import { COUPLE_ID } from './factories/sessions';
import { createPage } from './fake-api';
import { FakeGallery } from './fake-gallery';

export function createNotification(overrides?: Partial<Notification>): Notification {
  return {
    id: 'notification-1',
    type: 'photos_ready',
    coupleId: COUPLE_ID,
    refId: 'ref-1',
    sentAt: '2020-06-12T11:30:00Z',
    read: false,
    ...overrides,
  };
}

export function createPushMessage(overrides?: Partial<PushMessage>): PushMessage {
  const { id: notificationId, type, coupleId, refId } = createNotification();
  return { notificationId, type, coupleId, refId, accountId: 'couple-account', ...overrides };
}

/** One account's notifications behind `api`, beside a gallery of one photo. */
export class FakeNotifications {
  readonly api = new FakeGallery(1).api
    .setReply('GET /notifications', () => createPage(this.items))
    .setReply('GET /badges', () => this.getBadges())
    .setReply('POST /notifications/read', () => this.markRead(() => true))
    .setReply('POST /notifications/{notificationId}/read', ({ url }) =>
      this.markRead(({ id }) => id === url.pathname.split('/')[2]),
    )
    .setReply('PUT /device', () => undefined);

  constructor(public items: Notification[] = []) {}

  private getBadges(): Badges {
    const unreadNotificationCount = this.items.filter(({ read }) => !read).length;
    return {
      unreadNotificationCount,
      unreadReplyCount: 0,
      openThreadCount: 0,
      placedOrderCount: 0,
    };
  }

  private markRead(isMatch: (notification: Notification) => boolean): undefined {
    this.items = this.items.map((item) => (isMatch(item) ? { ...item, read: true } : item));
  }
}
