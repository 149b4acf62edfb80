import { useTranslation } from 'react-i18next';

import type { ExternalLinks } from '../services/device-services';
import { useServices } from '../stores/app-scope';
import { showToast } from '../stores/toast-store';

/** Returns a function that runs `open`, and tells the user if no app can handle it. */
export function useExternalLinks() {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  return (open: (links: ExternalLinks) => Promise<void>) => {
    open(externalLinks).catch(() => showToast(t('common.noAppToOpen'), 'error'));
  };
}
