import { useTranslation } from 'react-i18next';

import { useBiometryLabels, useUnlockSession } from '../../hooks/use-biometrics';
import { Button } from '../Button';

/** Tries biometrics again after a failure or a cancellation. */
export function UnlockButton() {
  const { t } = useTranslation();
  const { icon, name } = useBiometryLabels();
  const unlockSession = useUnlockSession();
  return (
    <Button
      icon={icon}
      isLoading={unlockSession.isPending}
      label={t('biometrics.unlock.retry', { name })}
      onPress={() => unlockSession.mutate()}
      variant="secondary"
    />
  );
}
