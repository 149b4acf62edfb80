import type { AddressDetails } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import { useAccountScope } from '../../stores/account-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { formatAddressLines } from '../../utils/address-lines';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { AddressText } from './AddressText';

/** Staff can also call the recipient and copy the address. */
export function OrderAddress({ address }: { address: AddressDetails }) {
  const { t } = useTranslation();
  const { account, services } = useAccountScope();
  const openLink = useExternalLinks();

  function copyAddress() {
    services.clipboard
      .copyText(formatAddressLines(address).join('\n'))
      .then(() => showToast(t('orders.staff.copied')), showErrorToast);
  }

  return (
    <>
      <SectionLabel>{t('orders.address')}</SectionLabel>
      <Card>
        <AddressText address={address} />
        {account.role === 'staff' && (
          <View style={styles.actions}>
            <Button
              icon={Phone}
              isCompact
              label={t('orders.staff.call')}
              onPress={() => openLink((links) => links.callPhone(address.phoneE164))}
              style={styles.action}
              variant="secondary"
            />
            <Button
              icon={Copy}
              isCompact
              label={t('orders.staff.copy')}
              onPress={copyAddress}
              style={styles.action}
              variant="secondary"
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
});
