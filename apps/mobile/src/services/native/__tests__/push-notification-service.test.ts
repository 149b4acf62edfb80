import '../../../i18n';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '../push-notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const listener = jest.fn();

const MESSAGE = {
  notificationId: 'notification-1',
  type: 'request_reply',
  refId: 'thread-1',
  coupleId: 'couple-1',
  accountId: 'account-1',
};
const PUSH = createNotification(MESSAGE);
const RESPONSE = { actionIdentifier: 'default', notification: PUSH };

function createNotification(data: object) {
  const request = { content: { data }, trigger: { type: 'push' } };
  return { request } as Notifications.Notification;
}

function createStatus(status: string, canAskAgain: boolean, granted = status === 'granted') {
  return { status, canAskAgain, granted } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.getLastNotificationResponse.mockReturnValue(null);
  library.getPermissionsAsync.mockResolvedValue(createStatus('undetermined', true));
  library.requestPermissionsAsync.mockResolvedValue(createStatus('granted', true));
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });
});

describe('getPermission', () => {
  test.each([
    ['granted', createStatus('granted', true), 'granted'],
    ['never requested on iOS', createStatus('undetermined', true), 'undetermined'],
    ['never requested on Android 13', createStatus('denied', true), 'undetermined'],
    ['refused', createStatus('denied', false), 'denied'],
    ['turned off in Settings on Android 13', createStatus('denied', true, true), 'denied'],
  ])('reads a permission that is %s without a prompt', async (_, status, expected) => {
    library.getPermissionsAsync.mockResolvedValue(status);

    expect(await createPushService().getPermission()).toBe(expected);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('register', () => {
  test('resolves with the device token once the user allows push', async () => {
    expect(await createPushService().register()).toEqual({ token: 'token-1', platform: 'ios' });
  });

  test('requests no token when the user refuses', async () => {
    library.requestPermissionsAsync.mockResolvedValue(createStatus('denied', false));

    expect(await createPushService().register()).toBeNull();
    expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test('resolves with null in a build without push configuration', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    expect(await createPushService().register()).toBeNull();
  });

  test('creates the default channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm' });

    expect(await createPushService().register()).toEqual({ token: 'fcm', platform: 'android' });
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
      name: 'Duvak',
      importance: 6,
    });
  });
});

test('reports a token only when it changes', async () => {
  const push = createPushService();
  push.onTokenChange(listener);
  await push.register();

  for (const data of ['token-1', 'token-2', 'token-2']) {
    library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
  }

  expect(listener.mock.calls).toEqual([[{ token: 'token-2', platform: 'ios' }]]);
});

describe('onMessage', () => {
  test.each([
    ['the data of a push', PUSH, [[MESSAGE]]],
    ['nothing for a push without the data', createNotification({ campaign: 'test' }), []],
  ])('reports %s', (_, notification, expected) => {
    createPushService().onMessage(listener);

    library.addNotificationReceivedListener.mock.lastCall?.[0](notification);

    expect(listener.mock.calls).toEqual(expected);
  });

  test('shows the banner in the foreground', async () => {
    createPushService();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(PUSH)).toMatchObject({ shouldShowBanner: true });
  });
});

describe('onOpen', () => {
  const emitResponse = () =>
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  test('reports a tap while the app runs', () => {
    createPushService().onOpen(listener);

    emitResponse();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  test('reports a cold-start tap once, to a late listener', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE);
    const push = createPushService();

    push.onOpen(listener)();
    push.onOpen(listener);
    emitResponse();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });
});

test('sets the icon badge', async () => {
  await createPushService().setBadgeCount(3);

  expect(library.setBadgeCountAsync).toHaveBeenCalledWith(3);
});
