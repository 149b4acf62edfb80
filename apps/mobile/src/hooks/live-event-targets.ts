import type { LiveEventType, NotificationType } from '@duvak/api-types';

import type { ReceivedEvent } from '../services/live-events/event-socket';
import type { RefetchTarget } from '../services/live-events/refetch-scheduler';
import type { PushMessage } from '../services/push-service';
import { addressKeys } from './use-addresses';
import { albumKeys } from './use-album';
import { badgeKeys } from './use-badges';
import { cartKeys } from './use-cart';
import { coupleKeys } from './use-couples';
import { deliveryLinkKeys } from './use-delivery-links';
import { guideNoteKeys } from './use-guide-notes';
import { notificationKeys } from './use-notifications';
import { orderKeys } from './use-orders';
import { photoKeys } from './use-photos';
import { productKeys } from './use-products';
import { selectionKeys } from './use-selection';
import { songKeys } from './use-songs';
import { threadKeys } from './use-threads';

/** Staff receive a `couple` event for each heart of each couple, and the list has many pages. */
const COUPLE_LISTS: RefetchTarget = { queryKey: coupleKeys.lists, intervalMs: 5_000 };
const BADGES: RefetchTarget = { queryKey: badgeKeys.all };

type ChangeType = Exclude<LiveEventType, 'ready'>;

const EVENT_TARGETS: Record<ChangeType, (coupleId: string) => RefetchTarget[]> = {
  addresses: () => [{ queryKey: addressKeys.all }],
  album_design: (coupleId) => [{ queryKey: albumKeys.design(coupleId) }],
  album_options: () => [{ queryKey: albumKeys.all }],
  cart: () => [{ queryKey: cartKeys.all }],
  couple: (coupleId) => [{ queryKey: coupleKeys.detail(coupleId) }, COUPLE_LISTS],
  delivery_links: (coupleId) => [{ queryKey: deliveryLinkKeys.list(coupleId) }],
  guide_notes: () => [{ queryKey: guideNoteKeys.list }],
  notifications: () => [{ queryKey: notificationKeys.list }, BADGES],
  orders: () => [{ queryKey: orderKeys.all }, BADGES],
  photos: (coupleId) => [{ queryKey: photoKeys.couple(coupleId) }],
  products: () => [{ queryKey: productKeys.all }],
  selection: (coupleId) => [{ queryKey: selectionKeys.detail(coupleId) }],
  songs: (coupleId) => [{ queryKey: songKeys.list(coupleId) }],
  threads: () => [{ queryKey: threadKeys.all }, BADGES],
};

/** The data that each type of push reports a change of. */
const PUSH_CHANGES: Record<NotificationType, ChangeType[]> = {
  album_design_reviewed: ['album_design', 'couple'],
  album_design_submitted: ['album_design', 'couple'],
  links_open: ['delivery_links'],
  order_placed: ['orders'],
  order_status: ['orders'],
  photos_ready: ['photos', 'couple'],
  request_received: ['threads'],
  request_reply: ['threads'],
  selection_reopened: ['selection', 'couple'],
  selection_submitted: ['selection', 'couple'],
  stage_changed: ['songs', 'couple'],
};

/** Returns the queries that `event` makes outdated; none for an unknown type. */
export function listEventTargets({ type, coupleId = '' }: ReceivedEvent) {
  return Object.hasOwn(EVENT_TARGETS, type) ? EVENT_TARGETS[type as ChangeType](coupleId) : [];
}

/** A push can arrive on a network that blocks the socket, so it refetches the same queries. */
export function listPushTargets({ type, coupleId }: PushMessage) {
  const changes = Object.hasOwn(PUSH_CHANGES, type) ? PUSH_CHANGES[type as NotificationType] : [];
  return ['notifications', ...changes].flatMap((change) =>
    listEventTargets({ type: change, coupleId }),
  );
}
