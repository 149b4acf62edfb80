import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { GalleryScreen } from '../screens/couple/GalleryScreen';
import { MoreScreen } from '../screens/couple/MoreScreen';
import { createTabOptions, renderTabBar } from './tab-options';

export type CoupleTabParamList = {
  Gallery: undefined;
  More: undefined;
};

const Tabs = createBottomTabNavigator<CoupleTabParamList>();

export function CoupleTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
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
