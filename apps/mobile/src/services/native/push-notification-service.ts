import * as Notifications from 'expo-notifications';
import { t as translate } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createBufferedEmitter } from '../../utils/buffered-emitter';
import type { PushMessage, PushPermission, PushService, PushToken } from '../device-services';

/** Also named by `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: true,
};

const messageSchema = z.object({
  notificationId: z.string(),
  type: z.string(),
  refId: z.string(),
  coupleId: z.string(),
  accountId: z.string(),
});

/** Call it once per launch, before rendering, so that no tap is missed. */
export function createPushService(): PushService {
  const openEmitter = createBufferedEmitter<PushMessage>();
  let lastOpenedId: string | undefined;
  let lastToken: string | undefined;

  // A tap that starts the app can arrive both as the last response and as an event.
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const message = response && parseMessage(response.notification);
    if (!message || message.notificationId === lastOpenedId) return;
    lastOpenedId = message.notificationId;
    Notifications.clearLastNotificationResponse();
    openEmitter.emit(message);
  }

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());

  return {
    getPermission,

    async register() {
      // Android 13 shows its prompt only once a channel exists.
      if (Platform.OS === 'android') await createAndroidChannel();
      if ((await requestPermission()) !== 'granted') return null;
      try {
        const pushToken = toPushToken(await Notifications.getDevicePushTokenAsync());
        lastToken = pushToken.token;
        return pushToken;
      } catch {
        // The build has no push configuration, or the phone cannot reach APNs or FCM.
        return null;
      }
    },

    onTokenChange(listener) {
      let reportedToken: string | undefined;
      // The library also emits the unchanged token after each `getDevicePushTokenAsync`.
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        const pushToken = toPushToken(deviceToken);
        if (pushToken.token === (reportedToken ?? lastToken)) return;
        reportedToken = pushToken.token;
        listener(pushToken);
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const message = parseMessage(notification);
        if (message) listener(message);
      });
      return () => subscription.remove();
    },

    onOpen: openEmitter.subscribe,

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}

function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: translate('common.appName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission() {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  return toPermission(await Notifications.requestPermissionsAsync());
}

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before its first prompt, and `granted: true` with that
  // status when notifications are turned off in Settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

/** The server sends the data under the key `body`, which the library exposes as `content.data`. */
function parseMessage({ request }: Notifications.Notification) {
  return messageSchema.safeParse(request.content.data).data;
}
