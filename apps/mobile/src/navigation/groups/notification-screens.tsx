import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../stack';

export type NotificationParamList = {
  Notifications: undefined;
};

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen component={NotificationsScreen} name="Notifications" />
  </Stack.Group>
);
