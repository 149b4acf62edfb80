import { inputLimits, type Product } from '@duvak/api-types';
import { radii, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAddCartLine } from '../../hooks/use-cart';
import { useImageUpload } from '../../hooks/use-image-upload';
import { useOwnCoupleId } from '../../stores/account-scope';
import { showErrorToast } from '../../stores/toast-store';
import { getImageIds, type ChosenImage } from '../../utils/cart';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ScrollContent } from '../ScrollContent';
import { Text } from '../Text';
import { ImageRow } from './ImageRow';
import { OptionCards } from './OptionCards';
import { ProductArt } from './ProductArt';
import { QuantityStepper } from './QuantityStepper';
import { TotalFooter } from './TotalFooter';

const quantityLimits = inputLimits.CartLineInput.quantity;
const PREVIEW_ASPECT_RATIO = 1.3;

interface ProductConfiguratorProps {
  product: Product;
  image: ChosenImage | undefined;
  onImageChange: (image: ChosenImage | undefined) => void;
  onOpenGallery: () => void;
}

/** The live preview of `product`, its choices, and Add to cart. */
export function ProductConfigurator({ product, ...imageProps }: ProductConfiguratorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previewWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const { image, onImageChange } = imageProps;
  const upload = useImageUpload(`/couples/${useOwnCoupleId()}/shop-uploads`, (photo) =>
    onImageChange({ source: 'upload', photo }),
  );
  const addLine = useAddCartLine();
  const [optionId, setOptionId] = useState(product.options[0]?.id);
  const [quantity, setQuantity] = useState<number>(quantityLimits.minimum);
  // Undefined if staff have withdrawn the selected option.
  const option = product.options.find(({ id }) => id === optionId);

  function getDisabledReason() {
    if (!option) return t('shop.options.required');
    return upload.status === 'idle' ? undefined : t(`shop.image.${upload.status}`);
  }

  function addToCart() {
    if (!option) return;
    const line = { productId: product.id, optionId: option.id, quantity, ...getImageIds(image) };
    addLine.mutate(line, { onError: showErrorToast });
  }

  function openCart() {
    addLine.reset();
    navigation.navigate('Cart');
  }

  return (
    <>
      <ScrollContent hasFooter>
        <ProductArt
          height={previewWidth / PREVIEW_ASPECT_RATIO}
          optionLabel={option?.label}
          photos={image ? [image.photo] : []}
          product={product}
          style={styles.preview}
          width={previewWidth}
        />
        {!!product.description && (
          <Text color="textSecondary" style={styles.description}>
            {product.description}
          </Text>
        )}
        <OptionCards
          label={t(`shop.options.${product.kind}`)}
          onSelect={setOptionId}
          options={product.options}
          selectedId={optionId}
        />
        <RowGroup>
          <ImageRow {...imageProps} upload={upload} />
          <Row
            subtitle={
              quantity === quantityLimits.maximum
                ? t('shop.quantity.limit', { quantity })
                : undefined
            }
            title={t('shop.quantity.title')}
            trailing={
              <QuantityStepper name={product.name} onChange={setQuantity} quantity={quantity} />
            }
          />
        </RowGroup>
      </ScrollContent>
      <TotalFooter
        isDisabled={getDisabledReason() !== undefined}
        isLoading={addLine.isPending}
        label={t('shop.add.action')}
        needsConnection
        note={getDisabledReason()}
        onPress={addToCart}
        totalMinor={(option?.priceMinor ?? 0) * quantity}
      />
      <ConfirmSheet
        cancelLabel={t('shop.add.keepShopping')}
        confirmLabel={t('shop.add.viewCart')}
        isOpen={addLine.isSuccess}
        message={t('orders.lineSummary', {
          name: product.name,
          quantity: addLine.variables?.quantity ?? quantity,
        })}
        onClose={addLine.reset}
        onConfirm={openCart}
        title={t('shop.add.done')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card },
  description: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
});
