import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { StackHeader } from '../../components/Header';
import { PhotoPicker } from '../../components/photo-picker/PhotoPicker';
import { Screen } from '../../components/Screen';
import { useAttachments, usePhotosByIds } from '../../hooks/use-outbox';
import type { ScreenProps } from '../../navigation/stack';
import { MAX_PHOTO_COUNT } from '../../utils/message-input';

/** Each tap changes the draft at once, so every way back keeps the picked photos. */
export function AttachPhotosScreen({ navigation, route }: ScreenProps<'AttachPhotos'>) {
  const { t } = useTranslation();
  const { coupleId, draftId } = route.params;
  const { photoIds, setPhotoIds } = useAttachments(coupleId, draftId);
  const pickedPhotos = usePhotosByIds(coupleId, photoIds);
  const subtitle = t('messages.photos.picked', { picked: photoIds.length, max: MAX_PHOTO_COUNT });

  return (
    <Screen header={<StackHeader subtitle={subtitle} title={t('messages.photos.add')} />}>
      <PhotoPicker
        coupleId={coupleId}
        maxCount={MAX_PHOTO_COUNT}
        onChange={(photos) => setPhotoIds(photos.map(({ id }) => id))}
        pickedPhotos={pickedPhotos}
      />
      <Footer>
        <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
