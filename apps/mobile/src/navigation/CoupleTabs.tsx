import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { GalleryScreen } from '../screens/couple/GalleryScreen';
import { HomeScreen } from '../screens/couple/HomeScreen';
import { MoreScreen } from '../screens/couple/MoreScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type CoupleTabParamList = {
  Home: undefined;
  Gallery: undefined;
  More: undefined;
};

const Tabs = createBottomTabNavigator<CoupleTabParamList>();

export function CoupleTabs() {
  const { t } = useTranslation();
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
        component={MoreScreen}
        name="More"
        options={createTabOptions(t('common.tabs.more'), Ellipsis)}
      />
    </Tabs.Navigator>
  );
}
