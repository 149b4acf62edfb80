import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBiometryLabels, useSetBiometricsEnabled } from '../../hooks/use-biometrics';
import { useAppScope } from '../../stores/app-scope';
import { showErrorToast } from '../../stores/toast-store';
import { ConfirmSheet } from '../ConfirmSheet';
import { Text } from '../Text';
import { BiometricsEmblem } from './BiometricsEmblem';

/** Asks once, after an account's first sign-in on this phone. Dismissing it declines. */
export function BiometricsOfferSheet() {
  const { t } = useTranslation();
  const { isBiometricsOffered, declineBiometrics } = useStore(useAppScope().sessionStore);
  const { name } = useBiometryLabels();
  const setEnabled = useSetBiometricsEnabled();

  return (
    <ConfirmSheet
      cancelLabel={t('biometrics.offer.decline')}
      confirmLabel={t('biometrics.offer.accept', { name })}
      isLoading={setEnabled.isPending}
      isOpen={isBiometricsOffered}
      message={t('biometrics.offer.message')}
      onClose={() => void declineBiometrics().catch(showErrorToast)}
      onConfirm={() => setEnabled.mutate(true)}
      title={t('biometrics.offer.title', { name })}
    >
      <BiometricsEmblem />
      <Text color="textSecondary" isCentered variant="secondary">
        {t('biometrics.offer.note')}
      </Text>
    </ConfirmSheet>
  );
}
