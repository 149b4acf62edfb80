import type { PhotoSummary, Product, ProductKind } from '@duvak/api-types';
import { colors, coverSwatches, gradients, tints, type GradientStop } from '@duvak/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Gradient } from '../Gradient';
import { PhotoImage } from '../PhotoImage';
import { AlbumDrawing, CanvasDrawing, PrintsDrawing } from './ProductDrawings';

const DRAWINGS = { canvas: CanvasDrawing, print: PrintsDrawing, album: AlbumDrawing };

const BACKDROPS: Record<ProductKind, readonly GradientStop[]> = {
  canvas: gradients.showcase,
  print: [
    { offset: 0, color: tints.info.background },
    { offset: 1, color: colors.inputBorder },
  ],
  album: [
    { offset: 0, color: coverSwatches.blush, opacity: 0.25 },
    { offset: 1, color: coverSwatches.blush, opacity: 0.5 },
  ],
};

/** Above this width in points, a thumbnail has too few pixels. */
const MAX_THUMBNAIL_WIDTH = 200;

interface ProductArtProps {
  product: Product;
  /** Undefined while loading. Without any, the product's own image is shown, or else the veil. */
  photos: readonly PhotoSummary[] | undefined;
  /** A size in it sets the proportions of a canvas or print. */
  optionLabel?: string;
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A drawing of `product`, made from `photos`, on a backdrop. */
export function ProductArt({ product, photos, optionLabel, style, ...size }: ProductArtProps) {
  const Drawing = DRAWINGS[product.kind];
  const rendition = size.width > MAX_THUMBNAIL_WIDTH ? 'previewUrl' : 'thumbUrl';
  const productImage = photos?.length === 0 ? product.image : undefined;

  return (
    <View aria-hidden style={[styles.backdrop, size, style]}>
      <Gradient stops={BACKDROPS[product.kind]} />
      {productImage && (
        <PhotoImage
          path={productImage[rendition]}
          placeholderColor={productImage.placeholder}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photos && !productImage && (
        <Drawing {...size} optionLabel={optionLabel} photos={photos} rendition={rendition} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
