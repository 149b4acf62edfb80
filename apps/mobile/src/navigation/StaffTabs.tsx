import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useBadges } from '../hooks/use-badges';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { ShopOrdersScreen } from '../screens/orders/ShopOrdersScreen';
import { ContentScreen } from '../screens/staff/content/ContentScreen';
import { CouplesScreen } from '../screens/staff/CouplesScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type StaffTabParamList = {
  Couples: undefined;
  Inbox: undefined;
  ShopOrders: undefined;
  Content: undefined;
};

const Tabs = createBottomTabNavigator<StaffTabParamList>();

export function StaffTabs() {
  const { t } = useTranslation();
  const badges = useBadges().data;
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        component={CouplesScreen}
        name="Couples"
        options={createTabOptions(t('common.tabs.couples'), Users)}
      />
      <Tabs.Screen
        component={InboxScreen}
        name="Inbox"
        options={createTabOptions(t('common.tabs.inbox'), Inbox, badges?.openThreadCount)}
      />
      <Tabs.Screen
        component={ShopOrdersScreen}
        name="ShopOrders"
        options={createTabOptions(t('common.tabs.orders'), Package, badges?.placedOrderCount)}
      />
      <Tabs.Screen
        component={ContentScreen}
        name="Content"
        options={createTabOptions(t('common.tabs.content'), BookOpen)}
      />
    </Tabs.Navigator>
  );
}
