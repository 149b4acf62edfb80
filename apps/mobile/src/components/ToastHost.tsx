import { colors, durations, radii, shadows, sizes, spacing, tints } from '@duvak/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../stores/toast-store';
import { Text } from './Text';

const VISIBLE_DURATION_MS = { success: 2500, warning: 3500, error: 5000 };

/** Shows the toast of `showToast` above every screen and sheet. Touches pass through it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  const Icon = toast?.tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View
          accessible
          entering={FadeInUp.duration(durations.medium)}
          exiting={FadeOut.duration(durations.short)}
          role="alert"
          style={styles.toast}
        >
          <View>
            <Icon color={tints[toast.tone].foreground} size={sizes.icon} />
          </View>
          <Text style={styles.message} variant="bodyStrong">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
