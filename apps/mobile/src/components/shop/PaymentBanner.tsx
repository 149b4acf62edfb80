import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

export function PaymentBanner() {
  const { t } = useTranslation();
  return <Banner icon={HandCoins} message={t('shop.paymentNote')} title={t('shop.noPaymentNow')} />;
}
