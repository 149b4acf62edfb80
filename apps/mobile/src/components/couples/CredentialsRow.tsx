import type { Couple } from '@duvak/api-types';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { hasUnsentCredentials } from '../../utils/couples';
import { isInCurrentYear } from '../../utils/dates';
import { Row } from '../Row';
import { CredentialsSheets } from './CredentialsSheets';

export function CredentialsRow({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isUnsent = hasUnsentCredentials(couple);

  function getSubtitle() {
    if (isUnsent) return t('couples.credentials.notSent');
    const issuedAt = couple.credentialsIssuedAt;
    const date = formatDate(issuedAt, isInCurrentYear(issuedAt) ? 'dayAndMonth' : 'long');
    return t(`couples.credentials.${couple.hasSignedIn ? 'sentAndUsedOn' : 'sentOn'}`, { date });
  }

  return (
    <>
      <Row
        icon={KeyRound}
        onPress={() => setIsOpen(true)}
        subtitle={getSubtitle()}
        tint={isUnsent ? 'error' : 'info'}
        title={t('couples.credentials.title')}
      />
      <CredentialsSheets
        couple={couple}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        reason="reset"
      />
    </>
  );
}
