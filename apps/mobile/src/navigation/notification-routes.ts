import type { Notification, NotificationType } from '@duvak/api-types';
import { CommonActions, StackActions, type NavigationState } from '@react-navigation/native';

import type { RootStackParamList } from './stack';

/** `type` is a `NotificationType`, or a type that only a newer server knows. */
export type NotificationSubject = Pick<Notification, 'coupleId' | 'refId'> & { type: string };

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

const LIST_ROUTE: Route = { name: 'Notifications' };
const GALLERY_ROUTE: Route = { name: 'CoupleTabs', params: { screen: 'Gallery' } };

const ROUTES: Record<NotificationType, (subject: NotificationSubject) => Route> = {
  album_design_reviewed: () => ({ name: 'AlbumDesign' }),
  album_design_submitted: ({ coupleId }) => ({ name: 'DesignReview', params: { coupleId } }),
  links_open: () => ({ name: 'Deliveries' }),
  order_placed: ({ refId }) => ({ name: 'OrderDetail', params: { orderId: refId } }),
  order_status: ({ refId }) => ({ name: 'OrderDetail', params: { orderId: refId } }),
  photos_ready: () => GALLERY_ROUTE,
  request_received: ({ refId }) => ({ name: 'Thread', params: { threadId: refId } }),
  request_reply: ({ refId }) => ({ name: 'Thread', params: { threadId: refId } }),
  selection_reopened: () => GALLERY_ROUTE,
  selection_submitted: ({ coupleId }) => ({
    name: 'CouplePhotos',
    params: { coupleId, filter: 'favourites' },
  }),
  stage_changed: () => ({ name: 'CoupleTabs', params: { screen: 'Home' } }),
};

export function isKnownNotificationType(type: string): type is NotificationType {
  return Object.hasOwn(ROUTES, type);
}

/** An unknown type leads to the list. */
export function getNotificationRoute(subject: NotificationSubject): Route {
  const { type } = subject;
  return isKnownNotificationType(type) ? ROUTES[type](subject) : LIST_ROUTE;
}

/**
 * Returns to the tabs, stays on `route` if it is shown, and otherwise pushes it. Reusing a screen
 * with other params would carry its state, such as a draft, over to another record.
 */
export function createOpenAction({ name, params }: Route, state: NavigationState) {
  const current = state.routes[state.index];
  const isShown =
    current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
  return name === 'CoupleTabs' || isShown
    ? CommonActions.navigate(name, params, { pop: true })
    : StackActions.push(name, params);
}
