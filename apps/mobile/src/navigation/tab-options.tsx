import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';

import { TabBar } from '../components/TabBar';

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function createTabOptions(
  title: string,
  Icon: LucideIcon,
  badgeCount?: number,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2.1 : 1.7} />
    ),
  };
}
