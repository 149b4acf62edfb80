import type { Address, Cart, Order } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCheckout } from '../../hooks/use-checkout';
import { hasUnavailableLine } from '../../utils/cart';
import { AddressPicker } from '../addresses/AddressPicker';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LineRow } from '../orders/LineRow';
import { RowGroup } from '../RowGroup';
import { ScrollContent } from '../ScrollContent';
import { SectionLabel } from '../SectionLabel';
import { PaymentBanner } from './PaymentBanner';
import { PriceChangeSheet } from './PriceChangeSheet';
import { TotalFooter } from './TotalFooter';

interface CheckoutFormProps {
  currentCart: Cart;
  addresses: readonly Address[];
  /** Undefined if no address is selected. */
  addressId: string | undefined;
  onAddressChange: (addressId: string) => void;
  onPlaced: (order: Order) => void;
}

export function CheckoutForm(props: CheckoutFormProps) {
  const { currentCart, addresses, addressId, onAddressChange, onPlaced } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout({ cart: currentCart, addressId }, onPlaced);
  const { cart } = checkout;

  function getDisabledReason() {
    if (hasUnavailableLine(cart)) return t('errors.cart_line_unavailable');
    if (checkout.addressId) return undefined;
    return t(
      addresses.length > 0 ? 'shop.checkout.chooseAddress' : 'shop.checkout.addressRequired',
    );
  }

  if (cart.lines.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          action={{ label: t('orders.myOrders'), onPress: () => navigation.navigate('Orders') }}
          icon={ShoppingCart}
          message={t('shop.checkout.emptied')}
          title={t('shop.cart.empty.title')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent hasFooter>
        <PaymentBanner />
        <SectionLabel>{t('shop.checkout.address')}</SectionLabel>
        <AddressPicker
          addresses={addresses}
          isLocked={checkout.isAddressLocked}
          onAdd={() => navigation.navigate('AddressForm', { isForCheckout: true })}
          onSelect={onAddressChange}
          selectedId={checkout.addressId}
        />
        <SectionLabel>{t('shop.checkout.summary')}</SectionLabel>
        <RowGroup>
          {cart.lines.map((line) => (
            <LineRow key={line.id} line={line}>
              {!line.isAvailable && (
                <Button
                  isCompact
                  label={t('shop.checkout.fixInCart')}
                  onPress={() => navigation.goBack()}
                  variant="dangerText"
                />
              )}
            </LineRow>
          ))}
        </RowGroup>
      </ScrollContent>
      {checkout.isUnconfirmed && (
        <Banner
          icon={CircleAlert}
          message={t('shop.checkout.unconfirmed')}
          style={styles.failure}
          tint="error"
        />
      )}
      <TotalFooter
        isDisabled={getDisabledReason() !== undefined}
        isLoading={checkout.isPlacing}
        label={t('shop.checkout.place')}
        needsConnection
        note={getDisabledReason()}
        onPress={checkout.placeOrder}
        totalMinor={cart.totalMinor}
      />
      <PriceChangeSheet
        onClose={checkout.dismissPriceChange}
        onConfirm={checkout.placeOrder}
        priceChange={checkout.priceChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
