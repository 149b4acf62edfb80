import type { Couple, CoupleWithCredentials } from '@duvak/api-types';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResetCredentials } from '../../hooks/use-couples';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { showErrorToast } from '../../stores/toast-store';
import { hasUnsentCredentials } from '../../utils/couples';
import { formatPhone } from '../../utils/phone';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { CredentialsResult } from './CredentialsResult';

/** The server cannot show a password again, so this row issues a new one, after a confirmation. */
export function CredentialsRow({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const resetCredentials = useResetCredentials(couple.id);
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'result' | null>(null);
  const [result, setResult] = useState<CoupleWithCredentials>();
  const isUnsent = hasUnsentCredentials(couple);

  function getSubtitle() {
    if (isUnsent) return t('couples.credentials.notSent');
    const date = formatDate(couple.credentialsIssuedAt, 'dayAndMonth');
    return t(`couples.credentials.${couple.hasSignedIn ? 'sentAndUsedOn' : 'sentOn'}`, { date });
  }

  function showResult(nextResult: CoupleWithCredentials) {
    setResult(nextResult);
    setOpenSheet('result');
  }

  // The confirmation reports its dismissal after the result may have opened.
  function closeSheet(sheet: typeof openSheet) {
    setOpenSheet((current) => (current === sheet ? null : current));
  }

  return (
    <>
      <Row
        icon={KeyRound}
        onPress={() => setOpenSheet('confirmation')}
        subtitle={getSubtitle()}
        tint={isUnsent ? 'error' : 'info'}
        title={t('couples.credentials.title')}
      />
      <ConfirmSheet
        confirmLabel={t('couples.credentials.resend')}
        isLoading={resetCredentials.isPending}
        isOpen={openSheet === 'confirmation'}
        message={t('couples.credentials.confirmMessage', { phone: formatPhone(couple.phoneE164) })}
        onClose={() => closeSheet('confirmation')}
        onConfirm={() =>
          resetCredentials.mutate(undefined, { onSuccess: showResult, onError: showErrorToast })
        }
        title={t('couples.credentials.confirmTitle')}
      />
      <Sheet
        isOpen={openSheet === 'result'}
        onClose={() => closeSheet('result')}
        title={t('couples.credentials.title')}
      >
        {result && <CredentialsResult onResend={setResult} result={result} />}
        <Button label={t('common.actions.done')} onPress={() => closeSheet('result')} />
      </Sheet>
    </>
  );
}
