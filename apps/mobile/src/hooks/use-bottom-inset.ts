import { sizes, spacing } from '@duvak/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** Returns the height covered at the bottom of the screen, by the tab bar or the home indicator. */
export function useBottomInset() {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  return isInsideTabs ? tabBarOffset + sizes.tabBar : safeAreaBottom;
}
