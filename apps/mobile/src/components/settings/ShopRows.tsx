import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function ShopRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon={Package}
        onPress={() => navigation.navigate('Orders')}
        title={t('orders.myOrders')}
      />
      <Row
        icon={MapPin}
        onPress={() => navigation.navigate('Addresses')}
        title={t('addresses.title')}
      />
    </RowGroup>
  );
}
