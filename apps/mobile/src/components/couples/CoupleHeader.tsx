import type { Couple } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCouple } from '../../hooks/use-couples';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { formatPhone } from '../../utils/phone';
import { formatPartnerNames } from '../../utils/text';
import { StackHeader } from '../Header';
import { IconButton } from '../IconButton';

const NO_BREAK_SPACE = '\u00A0';

/** `couple` is undefined while it loads. */
export function CoupleHeader({ couple }: { couple: Couple | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  if (!couple) return <StackHeader title={t('couples.couple')} />;

  const phone = formatPhone(couple.phoneE164).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <StackHeader
      subtitle={`${formatDate(couple.weddingDate, 'shortWithYear')} · ${phone}`}
      title={formatPartnerNames(couple.partnerNames)}
      trailing={
        <IconButton
          icon={Pencil}
          label={t('couples.edit.title')}
          onPress={() => navigation.navigate('EditCouple', { coupleId: couple.id })}
        />
      }
    />
  );
}

interface CoupleSubheaderProps {
  coupleId: string;
  title: string;
  trailing?: ReactNode;
}

/** The header of a screen opened from couple detail. Its subtitle names the couple. */
export function CoupleSubheader({ coupleId, ...props }: CoupleSubheaderProps) {
  const couple = useCouple(coupleId).data;
  return <StackHeader {...props} subtitle={couple && formatPartnerNames(couple.partnerNames)} />;
}
