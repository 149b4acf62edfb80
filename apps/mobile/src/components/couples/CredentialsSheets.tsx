import type { Couple, CoupleWithCredentials } from '@duvak/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResetCredentials } from '../../hooks/use-couples';
import { showErrorToast } from '../../stores/toast-store';
import { formatPhone } from '../../utils/phone';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';
import { CredentialsResult } from './CredentialsResult';

interface CredentialsSheetsProps {
  couple: Couple;
  /** `reset` is requested by staff; `offer` is the app's suggestion. It selects the wording. */
  reason: 'reset' | 'offer';
  /** Opens the confirmation. */
  isOpen: boolean;
  /** Called on a cancellation and on a confirmed send. It must set `isOpen` to false. */
  onClose: () => void;
}

/** The server cannot show a password again, so these sheets confirm, issue and show a new one. */
export function CredentialsSheets({ couple, reason, isOpen, onClose }: CredentialsSheetsProps) {
  const { t } = useTranslation();
  const resetCredentials = useResetCredentials(couple.id);
  const [result, setResult] = useState<CoupleWithCredentials>();
  const [isResultOpen, setIsResultOpen] = useState(false);

  function showResult(nextResult: CoupleWithCredentials) {
    onClose();
    setResult(nextResult);
    setIsResultOpen(true);
  }

  return (
    <>
      <ConfirmSheet
        cancelLabel={t(`couples.credentials.${reason}.cancel`)}
        confirmLabel={t('couples.credentials.resend')}
        isLoading={resetCredentials.isPending}
        isOpen={isOpen}
        message={t(`couples.credentials.${reason}.message`, {
          phone: formatPhone(couple.phoneE164),
        })}
        needsConnection
        onClose={onClose}
        onConfirm={() =>
          resetCredentials.mutate(undefined, { onSuccess: showResult, onError: showErrorToast })
        }
        title={t(`couples.credentials.${reason}.title`)}
      />
      <Sheet
        isOpen={isResultOpen}
        onClose={() => setIsResultOpen(false)}
        title={t('couples.credentials.title')}
      >
        {result && <CredentialsResult onResend={setResult} result={result} />}
        <Button label={t('common.actions.done')} onPress={() => setIsResultOpen(false)} />
      </Sheet>
    </>
  );
}
