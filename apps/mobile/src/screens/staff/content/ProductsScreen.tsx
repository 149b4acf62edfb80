import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { ProductSection } from '../../../components/products/ProductSection';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useProducts } from '../../../hooks/use-products';
import type { ScreenProps } from '../../../navigation/stack';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>) {
  const { t } = useTranslation();
  const productsQuery = useProducts();
  const addProduct = () => navigation.navigate('ProductEditor', {});

  const addButton = (
    <IconButton icon={Plus} label={t('products.add')} onPress={addProduct} variant="primary" />
  );
  return (
    <Screen header={<StackHeader title={t('products.title')} trailing={addButton} />}>
      <QueryView query={productsQuery}>
        {(products) => (
          <ScrollContent refreshQueries={[productsQuery]}>
            {products.length === 0 && (
              <EmptyState
                action={{ label: t('products.empty.action'), onPress: addProduct }}
                icon={ShoppingBag}
                message={t('products.empty.message')}
                title={t('products.empty.title')}
              />
            )}
            <ProductSection
              products={products.filter(({ active }) => active)}
              title={t('products.sections.active')}
            />
            <ProductSection
              products={products.filter(({ active }) => !active)}
              title={t('products.sections.inactive')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
