import type { PhotoSummary, Product } from '@duvak/api-types';
import { radii, spacing } from '@duvak/theme';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { getLowestPrice } from '../../utils/money';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { ProductArt } from './ProductArt';

const CARD_PADDING = 8;
const CARD_INSET = CARD_PADDING + 1;
const SKELETON_CARD_COUNT = 3;
const SKELETON_CAPTION_HEIGHT = 60;

/** Returns a function from a card's index to the size of its art. The first card is featured. */
function useArtSize() {
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  return function getArtSize(index: number) {
    const cardWidth = index === 0 ? contentWidth : Math.floor((contentWidth - spacing.md) / 2);
    const width = cardWidth - 2 * CARD_INSET;
    return { width, height: width * (index === 0 ? 0.63 : 1.05) };
  };
}

interface ProductGridProps {
  products: readonly Product[];
  /** Returns the photos to draw `product` with, or undefined while they load. */
  getPhotos: (product: Product) => readonly PhotoSummary[] | undefined;
  onOpen: (product: Product) => void;
}

/** The first product across the screen, and the others in two columns. */
export function ProductGrid({ products, getPhotos, onOpen }: ProductGridProps) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const getArtSize = useArtSize();

  function describePrice({ options }: Product) {
    const price = formatMoney(getLowestPrice(options));
    return options.length > 1 ? t('shop.fromPrice', { price }) : price;
  }

  if (products.length === 0) {
    return (
      <EmptyState
        icon={ShoppingBag}
        message={t('shop.empty.message')}
        title={t('shop.empty.title')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {products.map((product, index) => (
        <Card key={product.id} onPress={() => onOpen(product)} style={styles.card}>
          <ProductArt
            {...getArtSize(index)}
            photos={getPhotos(product)}
            product={product}
            style={styles.art}
          />
          <View style={[styles.caption, { width: getArtSize(index).width }]}>
            <Text variant="bodyStrong">{product.name}</Text>
            <Text color="textSecondary" variant="secondary">
              {describePrice(product)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

export function ProductGridSkeleton() {
  const getArtSize = useArtSize();
  return (
    <Skeleton style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.card, { paddingBottom: SKELETON_CAPTION_HEIGHT }]}>
          <SkeletonBlock style={getArtSize(index)} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  card: { gap: 10, padding: CARD_PADDING },
  art: { borderRadius: radii.chip },
  caption: { paddingHorizontal: 6, paddingBottom: spacing.xs },
});
