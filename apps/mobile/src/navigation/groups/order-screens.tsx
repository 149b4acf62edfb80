import type { Photo, PhotoSummary } from '@duvak/api-types';

import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrderImageScreen } from '../../screens/orders/OrderImageScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { Stack } from '../stack';

export type OrderParamList = {
  /** For couples only. */
  Orders: undefined;
  OrderDetail: { orderId: string };
  OrderImage: { image: PhotoSummary & Pick<Photo, 'filename' | 'fullUrl'> };
};

export const orderScreens = (
  <Stack.Group>
    <Stack.Screen component={OrdersScreen} name="Orders" />
    <Stack.Screen component={OrderDetailScreen} name="OrderDetail" />
    <Stack.Screen
      component={OrderImageScreen}
      name="OrderImage"
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
