import { colors, spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorState } from './ErrorState';

/** The footer of a list that has more pages: a spinner, or `error` with a retry. */
export function NextPageState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
