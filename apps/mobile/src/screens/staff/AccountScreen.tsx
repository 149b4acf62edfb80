import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { AccountCard } from '../../components/settings/AccountCard';
import { BiometricsRow } from '../../components/settings/BiometricsRow';
import { ChangePasswordRow } from '../../components/settings/ChangePasswordRow';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useAccountScope } from '../../stores/account-scope';

export function AccountScreen() {
  const { t } = useTranslation();
  const { account } = useAccountScope();

  return (
    <Screen header={<StackHeader title={t('settings.account')} />}>
      <ScrollContent>
        <AccountCard name={account.staffName} />
        <RowGroup>
          <NotificationsRow />
          <LanguageRow />
          <BiometricsRow />
          <ChangePasswordRow />
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
