import type { NavigatorScreenParams } from '@react-navigation/native';
import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';

import type { CoupleTabParamList } from './CoupleTabs';
import type { AccountParamList } from './groups/account-screens';
import type { PhotoParamList } from './groups/photo-screens';
import type { CoupleManagementParamList } from './groups/couple-management-screens';
import type { JourneyParamList } from './groups/journey-screens';
import type { ContentParamList } from './groups/content-screens';
import type { MessageParamList } from './groups/message-screens';
import type { NotificationParamList } from './groups/notification-screens';
import type { ShopParamList } from './groups/shop-screens';
import type { OrderParamList } from './groups/order-screens';
import type { StaffTabParamList } from './StaffTabs';

/** The routes of the one stack. Each file in groups/ declares those of its feature. */
export type RootStackParamList = {
  SignIn: undefined;
  CoupleTabs: NavigatorScreenParams<CoupleTabParamList> | undefined;
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
} & AccountParamList &
  PhotoParamList &
  CoupleManagementParamList &
  JourneyParamList &
  ContentParamList &
  MessageParamList &
  NotificationParamList &
  ShopParamList &
  OrderParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export const Stack = createStackNavigator<RootStackParamList>();

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
  interface RootNavigator extends RootStack {}
}

type RootStack = typeof Stack;
