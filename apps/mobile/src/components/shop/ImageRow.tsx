import { radii, sizes, spacing } from '@duvak/theme';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import type { ChosenImage } from '../../utils/cart';
import { Button } from '../Button';
import { ImageUploadStatus } from '../orders/ImageUploadStatus';
import { PhotoImage } from '../PhotoImage';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ImageRowProps {
  image: ChosenImage | undefined;
  upload: ImageUpload;
  onImageChange: (image: undefined) => void;
  onOpenGallery: () => void;
}

/** Shows the image of a product, and opens a sheet to replace or remove it. */
export function ImageRow({ image, upload, onImageChange, onOpenGallery }: ImageRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheetAndRun(runAction: () => void) {
    setIsSheetOpen(false);
    runAction();
  }

  return (
    <>
      {upload.status === 'idle' ? (
        <Row
          icon={image ? undefined : ImagePlus}
          leading={image && <PhotoImage path={image.photo.thumbUrl} style={styles.thumbnail} />}
          onPress={() => setIsSheetOpen(true)}
          subtitle={t(image ? `shop.image.sources.${image.source}` : 'shop.image.none')}
          title={t('shop.image.title')}
          trailing={
            <Text color="primary" variant="bodyStrong">
              {t(image ? 'shop.image.change' : 'shop.image.add')}
            </Text>
          }
        />
      ) : (
        <View style={styles.uploadStatus}>
          <ImageUploadStatus upload={upload} />
        </View>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('shop.image.choose')}
      >
        <RowGroup>
          <Row
            icon={Images}
            onPress={() => closeSheetAndRun(onOpenGallery)}
            subtitle={t('shop.image.galleryHint')}
            tint="accent"
            title={t('shop.image.sources.gallery')}
          />
          <Row
            icon={Smartphone}
            onPress={() => closeSheetAndRun(upload.pickImage)}
            subtitle={t('shop.image.phoneHint')}
            title={t('shop.image.sources.upload')}
          />
        </RowGroup>
        {image && (
          <Button
            label={t('shop.image.remove')}
            onPress={() => closeSheetAndRun(() => onImageChange(undefined))}
            variant="dangerText"
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  uploadStatus: { paddingVertical: spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.thumbnail },
});
