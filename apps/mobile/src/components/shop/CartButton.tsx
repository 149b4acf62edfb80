import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCart } from '../../hooks/use-cart';
import { countItems } from '../../utils/cart';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countItems(useCart().data?.lines ?? []);
  // The badge of `IconButton` is announced as a number of unread items.
  return (
    <View>
      <IconButton
        icon={ShoppingCart}
        label={count > 0 ? t('shop.cart.withCount', { count }) : t('shop.cart.title')}
        onPress={() => navigation.navigate('Cart')}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
