import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import { useCouple } from '../../hooks/use-couples';
import type { useAttachments } from '../../hooks/use-outbox';
import { MAX_PHOTO_COUNT } from '../../utils/message-input';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { AttachmentStrip } from './AttachmentStrip';

interface RequestPhotosFieldProps extends ReturnType<typeof useAttachments> {
  coupleId: string;
}

/** Renders nothing for a couple whose gallery is empty. */
export function RequestPhotosField({
  coupleId,
  photoIds,
  setPhotoIds,
  openPicker,
}: RequestPhotosFieldProps) {
  const { t } = useTranslation();
  const isGalleryEmpty = useCouple(coupleId).data?.photoCount === 0;
  const hasPhotos = photoIds.length > 0;
  if (isGalleryEmpty && !hasPhotos) return null;

  return (
    <Field counter={`${photoIds.length} / ${MAX_PHOTO_COUNT}`} label={t('messages.request.photos')}>
      {hasPhotos && (
        <AttachmentStrip
          coupleId={coupleId}
          onChange={setPhotoIds}
          photoIds={photoIds}
          tileSize={84}
        />
      )}
      <Button
        icon={ImagePlus}
        label={t(
          photoIds.length < MAX_PHOTO_COUNT ? 'messages.photos.add' : 'messages.photos.change',
        )}
        onPress={openPicker}
        variant="secondary"
      />
    </Field>
  );
}
