import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { useBadges } from '../hooks/use-badges';
import { GalleryScreen } from '../screens/couple/GalleryScreen';
import { HomeScreen } from '../screens/couple/HomeScreen';
import { MoreScreen } from '../screens/couple/MoreScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type CoupleTabParamList = {
  Home: undefined;
  Gallery: undefined;
  Messages: undefined;
  Shop: undefined;
  More: undefined;
};

const Tabs = createBottomTabNavigator<CoupleTabParamList>();

export function CoupleTabs() {
  const { t } = useTranslation();
  const badges = useBadges().data;
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        component={HomeScreen}
        name="Home"
        options={createTabOptions(t('common.tabs.home'), House)}
      />
      <Tabs.Screen
        component={GalleryScreen}
        name="Gallery"
        options={createTabOptions(t('common.tabs.gallery'), Images)}
      />
      <Tabs.Screen
        component={MessagesScreen}
        name="Messages"
        options={createTabOptions(
          t('common.tabs.messages'),
          MessageCircle,
          badges?.unreadReplyCount,
        )}
      />
      <Tabs.Screen
        component={ShopScreen}
        name="Shop"
        options={createTabOptions(t('common.tabs.shop'), ShoppingBag)}
      />
      <Tabs.Screen
        component={MoreScreen}
        name="More"
        options={createTabOptions(t('common.tabs.more'), Ellipsis)}
      />
    </Tabs.Navigator>
  );
}
