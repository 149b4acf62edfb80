import type { Couple } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { formatPhone } from '../../utils/phone';
import { formatPartnerNames } from '../../utils/text';
import { StackHeader } from '../Header';

const NO_BREAK_SPACE = '\u00A0';

/** `couple` is undefined while it loads. */
export function CoupleHeader({ couple }: { couple: Couple | undefined }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  if (!couple) return <StackHeader title={t('couples.couple')} />;

  const phone = formatPhone(couple.phoneE164).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <StackHeader
      subtitle={`${formatDate(couple.weddingDate, 'long')} · ${phone}`}
      title={formatPartnerNames(couple.partnerNames)}
    />
  );
}
