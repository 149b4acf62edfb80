import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ContentScreen } from '../screens/staff/content/ContentScreen';
import { CouplesScreen } from '../screens/staff/CouplesScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type StaffTabParamList = {
  Couples: undefined;
  Content: undefined;
};

const Tabs = createBottomTabNavigator<StaffTabParamList>();

export function StaffTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        component={CouplesScreen}
        name="Couples"
        options={createTabOptions(t('common.tabs.couples'), Users)}
      />
      <Tabs.Screen
        component={ContentScreen}
        name="Content"
        options={createTabOptions(t('common.tabs.content'), BookOpen)}
      />
    </Tabs.Navigator>
  );
}
