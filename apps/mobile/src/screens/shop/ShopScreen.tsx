import { productKindValues, type Product, type ProductKind } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../components/Chip';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CartButton } from '../../components/shop/CartButton';
import { ProductGrid, ProductGridSkeleton } from '../../components/shop/ProductGrid';
import { useProducts } from '../../hooks/use-products';
import { useShowcasePhotos } from '../../hooks/use-showcase-photos';
import { selectProductPhotos } from '../../utils/product-art';

export function ShopScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productsQuery = useProducts();
  const photos = useShowcasePhotos();
  const [chosenKind, setChosenKind] = useState<ProductKind>();

  const products = productsQuery.data ?? [];
  const kinds = productKindValues.filter((value) => products.some(({ kind }) => kind === value));
  // Staff can withdraw the last product of the chosen kind.
  const selectedKind = kinds.find((kind) => kind === chosenKind);

  function getPhotos(product: Product) {
    return photos && selectProductPhotos(photos, products.indexOf(product));
  }

  function openProduct(product: Product) {
    const photo = getPhotos(product)?.[0];
    const image = photo && ({ source: 'gallery', photo } as const);
    navigation.navigate('Product', { productId: product.id, image });
  }

  const buttons = (
    <>
      <IconButton
        icon={Package}
        label={t('orders.myOrders')}
        onPress={() => navigation.navigate('Orders')}
      />
      <CartButton />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader subtitle={t('shop.subtitle')} title={t('shop.title')} trailing={buttons} />
      }
    >
      {kinds.length > 1 && (
        <ChipBar>
          {[undefined, ...kinds].map((kind) => (
            <Chip
              isSelected={kind === selectedKind}
              key={kind ?? 'all'}
              label={t(`shop.kinds.${kind ?? 'all'}`)}
              onPress={() => setChosenKind(kind)}
            />
          ))}
        </ChipBar>
      )}
      <QueryView query={productsQuery} skeleton={<ProductGridSkeleton />}>
        {() => (
          <ScrollContent key={selectedKind} refreshQueries={[productsQuery]}>
            <ProductGrid
              getPhotos={getPhotos}
              onOpen={openProduct}
              products={products.filter(({ kind }) => !selectedKind || kind === selectedKind)}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
