import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/use-connection';
import { getErrorMessage } from '../i18n/error-message';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
      icon={CloudOff}
      message={isOffline ? t('connection.notCached.message') : getErrorMessage(error)}
      tint="warning"
      title={t(isOffline ? 'connection.notCached.title' : 'common.loadFailed')}
    />
  );
}
