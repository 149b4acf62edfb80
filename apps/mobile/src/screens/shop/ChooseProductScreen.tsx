import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ProductGrid, ProductGridSkeleton } from '../../components/shop/ProductGrid';
import { useProducts } from '../../hooks/use-products';
import type { ScreenProps } from '../../navigation/stack';

/** Shows every product made from one gallery photo. */
export function ChooseProductScreen({ navigation, route }: ScreenProps<'ChooseProduct'>) {
  const { t } = useTranslation();
  const { photo } = route.params;
  const productsQuery = useProducts();

  return (
    <Screen
      header={
        <StackHeader
          subtitle={t('shop.chooseProduct.subtitle')}
          title={t('shop.chooseProduct.title')}
        />
      }
    >
      <QueryView query={productsQuery} skeleton={<ProductGridSkeleton />}>
        {(products) => (
          <ScrollContent refreshQueries={[productsQuery]}>
            <ProductGrid
              getPhotos={() => [photo]}
              onOpen={({ id: productId }) =>
                navigation.navigate('Product', { productId, image: { source: 'gallery', photo } })
              }
              products={products}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
