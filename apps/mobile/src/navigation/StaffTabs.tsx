import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { CouplesScreen } from '../screens/staff/CouplesScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type StaffTabParamList = {
  Couples: undefined;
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
    </Tabs.Navigator>
  );
}
