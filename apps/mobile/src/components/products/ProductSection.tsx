import type { Product } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { getLowestPrice } from '../../utils/money';
import { ProductThumbnail } from '../orders/ProductThumbnail';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';

/** Renders nothing without products. */
export function ProductSection({ title, products }: { title: string; products: Product[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  if (products.length === 0) return null;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {products.map((product) => (
          <Row
            key={product.id}
            leading={<ProductThumbnail image={product.image} kind={product.kind} />}
            onPress={() => navigation.navigate('ProductEditor', { product })}
            subtitle={t('products.summary', {
              count: product.options.length,
              label: product.options[0]?.label,
              price: formatMoney(getLowestPrice(product.options)),
            })}
            title={product.name}
          />
        ))}
      </RowGroup>
    </>
  );
}
