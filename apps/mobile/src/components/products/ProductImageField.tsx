import type { PhotoSummary, ProductKind } from '@duvak/api-types';
import { radii, spacing } from '@duvak/theme';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import { Button } from '../Button';
import { Card } from '../Card';
import { ImageUploadStatus } from '../orders/ImageUploadStatus';
import { ProductThumbnail } from '../orders/ProductThumbnail';
import { PhotoImage } from '../PhotoImage';
import { Row } from '../Row';

interface ProductImageFieldProps {
  kind: ProductKind;
  image: PhotoSummary | null;
  upload: ImageUpload;
  onRemove: () => void;
}

export function ProductImageField({ kind, image, upload, onRemove }: ProductImageFieldProps) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, !image && styles.cardWithoutImage]}>
      {image ? (
        <PhotoImage
          accessibilityLabel={t('products.image.title')}
          path={image.previewUrl}
          placeholderColor={image.placeholder}
          style={styles.image}
        />
      ) : (
        <Row
          leading={<ProductThumbnail image={undefined} kind={kind} />}
          subtitle={t('products.image.hint')}
          title={t('products.image.title')}
        />
      )}
      <ImageUploadStatus upload={upload} />
      {upload.status === 'idle' && (
        <View style={styles.actions}>
          <Button
            icon={ImagePlus}
            isCompact
            label={t(image ? 'products.image.replace' : 'products.image.add')}
            needsConnection
            onPress={upload.pickImage}
            style={styles.pickButton}
            variant="secondary"
          />
          {image && (
            <Button
              isCompact
              label={t('products.image.remove')}
              onPress={onRemove}
              variant="dangerText"
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  cardWithoutImage: { gap: spacing.xs, paddingTop: spacing.xs },
  image: { aspectRatio: 16 / 9, borderRadius: radii.chip },
  actions: { flexDirection: 'row', gap: spacing.lg },
  pickButton: { flex: 1 },
});
