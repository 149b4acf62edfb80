import { colors, radii, spacing } from '@duvak/theme';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotosByIds } from '../../hooks/use-outbox';
import { PhotoImage } from '../PhotoImage';
import { Touchable } from '../Touchable';

interface AttachmentStripProps {
  coupleId: string;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  tileSize: number;
}

/** The photos of a draft; a tap removes one. It loads the gallery, so render it only with photos. */
export function AttachmentStrip({ coupleId, photoIds, onChange, tileSize }: AttachmentStripProps) {
  const { t } = useTranslation();
  const photos = usePhotosByIds(coupleId, photoIds);
  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => {
        const photo = photos.find(({ id }) => id === photoId);
        return (
          <Touchable
            aria-label={t('messages.photos.remove', { number: index + 1 })}
            key={photoId}
            onPress={() => onChange(photoIds.filter((id) => id !== photoId))}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
          >
            {photo ? (
              <PhotoImage
                path={photo.thumbUrl}
                placeholderColor={photo.placeholder}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <ImageOff color={colors.textMuted} size={22} />
            )}
            <View style={styles.removeMark}>
              <X color={colors.textInverse} size={14} strokeWidth={2.5} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.track,
  },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
