import type { Address, Order, PhotoSummary } from '@duvak/api-types';

import { AddressesScreen } from '../../screens/shop/AddressesScreen';
import { AddressFormScreen } from '../../screens/shop/AddressFormScreen';
import { CartScreen } from '../../screens/shop/CartScreen';
import { CheckoutScreen } from '../../screens/shop/CheckoutScreen';
import { ChooseProductScreen } from '../../screens/shop/ChooseProductScreen';
import { OrderPlacedScreen } from '../../screens/shop/OrderPlacedScreen';
import { ProductPhotoScreen } from '../../screens/shop/ProductPhotoScreen';
import { ProductScreen } from '../../screens/shop/ProductScreen';
import type { ChosenImage } from '../../utils/cart';
import { Stack } from '../stack';

export type ShopParamList = {
  ChooseProduct: { photo: PhotoSummary };
  Product: { productId: string; image?: ChosenImage };
  ProductPhoto: ShopParamList['Product'];
  Cart: undefined;
  /** Without `addressId`, the default address is selected. */
  Checkout: { addressId?: string };
  OrderPlaced: { order: Order };
  Addresses: undefined;
  /** Adds an address if `address` is omitted. With `isForCheckout`, checkout then selects it. */
  AddressForm: { address?: Address; isForCheckout?: boolean };
};

export const shopScreens = (
  <Stack.Group>
    <Stack.Screen component={ChooseProductScreen} name="ChooseProduct" />
    <Stack.Screen component={ProductScreen} name="Product" />
    <Stack.Screen component={ProductPhotoScreen} name="ProductPhoto" />
    <Stack.Screen component={CartScreen} name="Cart" />
    <Stack.Screen component={CheckoutScreen} name="Checkout" />
    <Stack.Screen component={OrderPlacedScreen} name="OrderPlaced" />
    <Stack.Screen component={AddressesScreen} name="Addresses" />
    <Stack.Screen component={AddressFormScreen} name="AddressForm" />
  </Stack.Group>
);
