import type { NavigationState } from '@react-navigation/native';

import { createOpenAction, getNotificationRoute } from '../notification-routes';

const coupleId = 'couple-1';

test.each([
  ['album_design_reviewed', { name: 'AlbumDesign' }],
  ['album_design_submitted', { name: 'DesignReview', params: { coupleId } }],
  ['links_open', { name: 'Deliveries' }],
  ['order_placed', { name: 'OrderDetail', params: { orderId: 'ref-1' } }],
  ['order_status', { name: 'OrderDetail', params: { orderId: 'ref-1' } }],
  ['photos_ready', { name: 'CoupleTabs', params: { screen: 'Gallery' } }],
  ['request_received', { name: 'Thread', params: { threadId: 'ref-1' } }],
  ['request_reply', { name: 'Thread', params: { threadId: 'ref-1' } }],
  ['selection_reopened', { name: 'CoupleTabs', params: { screen: 'Gallery' } }],
  ['selection_submitted', { name: 'CouplePhotos', params: { coupleId, filter: 'favourites' } }],
  ['stage_changed', { name: 'CoupleTabs', params: { screen: 'Home' } }],
  ['type_of_a_newer_server', { name: 'Notifications' }],
])('%s leads to %j', (type, expected) => {
  expect(getNotificationRoute({ type, coupleId, refId: 'ref-1' })).toEqual(expected);
});

test.each([
  { threadId: 'shown', expected: 'NAVIGATE' },
  { threadId: 'other', expected: 'PUSH' },
])('above a thread, the $threadId thread opens with $expected', ({ threadId, expected }) => {
  const state: NavigationState = {
    key: 'stack',
    type: 'stack',
    stale: false,
    index: 0,
    routeNames: ['Thread'],
    routes: [{ key: 'thread', name: 'Thread', params: { threadId: 'shown' } }],
  };

  expect(createOpenAction({ name: 'Thread', params: { threadId } }, state).type).toBe(expected);
});
