import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { StackHeader } from '../../components/Header';
import { PhotoPicker } from '../../components/photo-picker/PhotoPicker';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { useOwnCoupleId } from '../../stores/account-scope';

/** Picks a gallery photo for the product screen below it. */
export function ProductPhotoScreen({ navigation, route }: ScreenProps<'ProductPhoto'>) {
  const { t } = useTranslation();
  const { productId, image } = route.params;
  const coupleId = useOwnCoupleId();
  const [pickedPhotos, setPickedPhotos] = useState(
    image?.source === 'gallery' ? [image.photo] : [],
  );
  const [photo] = pickedPhotos;

  function confirmPhoto() {
    if (photo) navigation.popTo('Product', { productId, image: { source: 'gallery', photo } });
  }

  return (
    <Screen header={<StackHeader title={t('shop.image.choose')} />}>
      <PhotoPicker
        coupleId={coupleId}
        maxCount={1}
        onChange={setPickedPhotos}
        pickedPhotos={pickedPhotos}
      />
      <Footer note={photo ? undefined : t('shop.image.pickHint')}>
        <Button isDisabled={!photo} label={t('shop.image.confirm')} onPress={confirmPhoto} />
      </Footer>
    </Screen>
  );
}
