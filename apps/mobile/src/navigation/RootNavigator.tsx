import type { Role } from '@duvak/api-types';
import { colors } from '@duvak/theme';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useState } from 'react';

import { BiometricsOfferSheet } from '../components/auth/BiometricsOfferSheet';
import { useIconBadgeReset } from '../hooks/use-push';
import { useShortcutItems } from '../hooks/use-shortcuts';
import { AuthScreen } from '../screens/auth/AuthScreen';
import { CoupleTabs } from './CoupleTabs';
import { accountScreens } from './groups/account-screens';
import { photoScreens } from './groups/photo-screens';
import { coupleManagementScreens } from './groups/couple-management-screens';
import { journeyScreens } from './groups/journey-screens';
import { contentScreens } from './groups/content-screens';
import { messageScreens } from './groups/message-screens';
import { notificationScreens } from './groups/notification-screens';
import { SessionEffects } from './SessionEffects';
import { shopScreens } from './groups/shop-screens';
import { orderScreens } from './groups/order-screens';
import { Stack } from './stack';
import { StaffTabs } from './StaffTabs';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without `presentation`, a screen above the photo viewer's modal is also presented as a modal.
  presentation: 'card',
  // Without `flex`, a card can grow to its content, and a list in it then mounts every cell.
  cardStyle: { flex: 1 },
};

/** Registers only the screens of `role`, or Sign-in while there is none. */
export function RootNavigator({ role }: { role: Role | undefined }) {
  const [isReady, setIsReady] = useState(false);
  useIconBadgeReset();
  useShortcutItems();

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      theme={THEME}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {!role && <Stack.Screen component={AuthScreen} name="SignIn" />}
          {role === 'couple' && (
            <>
              <Stack.Screen component={CoupleTabs} name="CoupleTabs" />
              {shopScreens}
              {journeyScreens}
            </>
          )}
          {role === 'staff' && (
            <>
              <Stack.Screen component={StaffTabs} name="StaffTabs" />
              {contentScreens}
              {coupleManagementScreens}
            </>
          )}
          {role && (
            <>
              {accountScreens}
              {orderScreens}
              {messageScreens}
              {notificationScreens}
              {photoScreens}
            </>
          )}
        </Stack.Navigator>
        {role && isReady && <SessionEffects />}
        {role && <BiometricsOfferSheet />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
