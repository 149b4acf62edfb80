import { colors, gradients } from '@duvak/theme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefetchOnFocus } from '../hooks/use-refetch-on-focus';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Gradient } from './Gradient';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. Without one, the content starts under the status bar. */
  header?: ReactNode;
  /** True if the content under the status bar is dark. */
  isDarkAtTop?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, status bar, header and keyboard avoidance. */
export function Screen({ header, isDarkAtTop, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  useRefetchOnFocus();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDark={isDarkAtTop} />
      <Gradient stops={gradients.background} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header && (
          <View style={{ paddingTop: insets.top }}>
            {header}
            <OfflineBanner />
          </View>
        )}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
