import type { CartLine } from '@duvak/api-types';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CartLineRow } from '../../components/shop/CartLineRow';
import { TotalFooter } from '../../components/shop/TotalFooter';
import { useCart, useRemoveCartLine } from '../../hooks/use-cart';
import type { ScreenProps } from '../../navigation/stack';
import { describeLine, hasUnavailableLine } from '../../utils/cart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const cartQuery = useCart();
  const removeLine = useRemoveCartLine();
  // The line outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [removal, setRemoval] = useState<{ line: CartLine; isOpen: boolean }>();

  const emptyState = (
    <ScrollContent refreshQueries={[cartQuery]}>
      <EmptyState
        action={{
          label: t('shop.cart.empty.action'),
          onPress: () => navigation.popTo('CoupleTabs', { screen: 'Shop' }),
        }}
        icon={ShoppingCart}
        message={t('shop.cart.empty.message')}
        title={t('shop.cart.empty.title')}
      />
    </ScrollContent>
  );

  return (
    <Screen header={<StackHeader subtitle={t('shop.cart.shared')} title={t('shop.cart.title')} />}>
      <QueryView query={cartQuery}>
        {(cart) =>
          cart.lines.length === 0 ? (
            emptyState
          ) : (
            <>
              <ScrollContent hasFooter refreshQueries={[cartQuery]}>
                <RowGroup>
                  {cart.lines.map((line) => (
                    <CartLineRow
                      key={line.id}
                      line={line}
                      onQuantityChange={(quantity) => cartQuery.setQuantity(line.id, quantity)}
                      onRemove={() => setRemoval({ line, isOpen: true })}
                    />
                  ))}
                </RowGroup>
              </ScrollContent>
              <TotalFooter
                isDisabled={hasUnavailableLine(cart)}
                label={t('shop.cart.checkout')}
                needsConnection
                note={t(
                  hasUnavailableLine(cart) ? 'errors.cart_line_unavailable' : 'shop.paymentNote',
                )}
                onPress={() => navigation.navigate('Checkout', {})}
                totalMinor={cart.totalMinor}
              />
            </>
          )
        }
      </QueryView>
      {removal && (
        <ConfirmRequestSheet
          confirmLabel={t('shop.cart.remove.confirm')}
          isDestructive
          isOpen={removal.isOpen}
          message={describeLine(removal.line)}
          onClose={() => setRemoval({ ...removal, isOpen: false })}
          sendRequest={() => removeLine.mutateAsync(removal.line.id)}
          successMessage={t('shop.cart.remove.done')}
          title={t('shop.cart.remove.title')}
        />
      )}
    </Screen>
  );
}
