import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/Header';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { AccountCard } from '../../components/settings/AccountCard';
import { BiometricsRow } from '../../components/settings/BiometricsRow';
import { ChangePasswordRow } from '../../components/settings/ChangePasswordRow';
import { ContactStudioRow } from '../../components/settings/ContactStudioRow';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { ShopRows } from '../../components/settings/ShopRows';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { WeddingRows } from '../../components/settings/WeddingRows';
import { useCouple } from '../../hooks/use-couples';
import { useOwnCoupleId } from '../../stores/account-scope';
import { formatPartnerNames } from '../../utils/text';

export function MoreScreen() {
  const { t } = useTranslation();
  const couple = useCouple(useOwnCoupleId()).data;

  return (
    <Screen header={<TabHeader title={t('common.tabs.more')} />}>
      <ScrollContent>
        <AccountCard name={couple && formatPartnerNames(couple.partnerNames)} />
        <SectionLabel>{t('settings.wedding')}</SectionLabel>
        <WeddingRows couple={couple} />
        <SectionLabel>{t('shop.title')}</SectionLabel>
        <ShopRows />
        <SectionLabel>{t('settings.preferences')}</SectionLabel>
        <RowGroup>
          <LanguageRow />
          <NotificationsRow />
          <BiometricsRow />
        </RowGroup>
        <SectionLabel>{t('settings.account')}</SectionLabel>
        <RowGroup>
          <ChangePasswordRow />
          <ContactStudioRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
