import { colors, radii, shadows, sizes, spacing } from '@duvak/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTabBarOffset } from '../hooks/use-bottom-inset';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INNER_PADDING = 5;

/** The floating tab bar. It reads the `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useTabBarOffset();

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title: label = '',
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        const isFocused = state.index === index;
        const color = isFocused ? 'primary' : 'textMuted';
        const count = Number(tabBarBadge ?? 0);

        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            aria-label={count > 0 ? t('common.withUnread', { label, count }) : label}
            aria-selected={isFocused}
            key={route.key}
            onPress={selectTab}
            role="tab"
            style={[styles.tab, isFocused && styles.focusedTab]}
          >
            <View>
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text allowFontScaling={false} color={color} numberOfLines={1} variant="tabLabel">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: INNER_PADDING,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.tabBar,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.tabBar - INNER_PADDING,
  },
  focusedTab: { backgroundColor: colors.surface, boxShadow: shadows.control },
  badge: { position: 'absolute', top: -5, left: 13 },
});
