import { colors } from '@duvak/theme';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';

/** Replaces children that fail to render with a message. Recovery mounts them with new state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onRestart={() => this.setState({ hasError: false })} />;
  }
}

function RenderFailure({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          action={{ label: t('common.crash.restart'), onPress: onRestart }}
          icon={RotateCcw}
          message={t('common.crash.message')}
          tint="warning"
          title={t('common.crash.title')}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
