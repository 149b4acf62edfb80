import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CartButton } from '../../components/shop/CartButton';
import { ProductConfigurator } from '../../components/shop/ProductConfigurator';
import { useProducts } from '../../hooks/use-products';
import type { ScreenProps } from '../../navigation/stack';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const { productId, image } = route.params;
  const productsQuery = useProducts();
  const product = productsQuery.data?.find(({ id }) => id === productId);

  return (
    <Screen
      header={<StackHeader title={product?.name ?? t('shop.title')} trailing={<CartButton />} />}
    >
      <QueryView query={productsQuery}>
        {() =>
          product ? (
            <ProductConfigurator
              image={image}
              onImageChange={(nextImage) => navigation.setParams({ image: nextImage })}
              onOpenGallery={() => navigation.navigate('ProductPhoto', route.params)}
              product={product}
            />
          ) : (
            <ScrollContent>
              <EmptyState
                action={{ label: t('shop.withdrawn.action'), onPress: () => navigation.goBack() }}
                icon={PackageX}
                message={t('shop.withdrawn.message')}
                tint="warning"
                title={t('shop.withdrawn.title')}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
