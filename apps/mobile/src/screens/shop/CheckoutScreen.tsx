import type { Order } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CheckoutForm } from '../../components/shop/CheckoutForm';
import { useAddresses } from '../../hooks/use-addresses';
import { useCart } from '../../hooks/use-cart';
import type { ScreenProps } from '../../navigation/stack';
import { showToast } from '../../stores/toast-store';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const cartQuery = useCart();
  const addressesQuery = useAddresses();
  const addresses = addressesQuery.data;
  // The default never replaces a chosen address that is missing from the list.
  const chosenId = route.params.addressId;
  const selectedAddress = addresses?.find(({ id, isDefault }) =>
    chosenId ? id === chosenId : isDefault,
  );

  // The server orders its own cart, so checkout waits for the pending quantities.
  const cart = cartQuery.isSyncing ? undefined : cartQuery.data;
  const query = {
    data: cart && addresses && { currentCart: cart, addresses },
    error: addressesQuery.error ?? cartQuery.error,
    refetch: () => Promise.all([cartQuery.refetch(), addressesQuery.refetch()]),
  };

  function showConfirmation(order: Order) {
    if (!navigation.isFocused()) return showToast(t('shop.placed.title'));
    navigation.popToTop();
    navigation.navigate('OrderPlaced', { order });
  }

  return (
    <Screen header={<StackHeader title={t('shop.checkout.title')} />}>
      <QueryView query={query}>
        {(data) => (
          <CheckoutForm
            {...data}
            addressId={selectedAddress?.id}
            onAddressChange={(addressId) => navigation.setParams({ addressId })}
            onPlaced={showConfirmation}
          />
        )}
      </QueryView>
    </Screen>
  );
}
