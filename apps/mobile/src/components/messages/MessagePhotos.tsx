import type { MessagePhoto } from '@duvak/api-types';
import { radii, spacing, type ColorName } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAccountScope } from '../../stores/account-scope';
import { PhotoImage } from '../PhotoImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

interface MessagePhotosProps {
  coupleId: string;
  photos: readonly MessagePhoto[];
  textColor: ColorName;
}

/** The photos of one bubble. A tap opens the viewer; staff also see each filename. */
export function MessagePhotos({ coupleId, photos, textColor }: MessagePhotosProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useAccountScope().account.role === 'staff';

  function openViewer(photoId: string) {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { coupleId, photoId });
  }

  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          aria-label={isStaff ? photo.filename : t('gallery.photoNumber', { number: index + 1 })}
          key={photo.id}
          onPress={() => openViewer(photo.id)}
          style={styles.tile}
        >
          <PhotoImage
            path={photo.thumbUrl}
            placeholderColor={photo.placeholder}
            style={[styles.image, { aspectRatio: photos.length > 1 ? 1 : getAspectRatio(photo) }]}
          />
          {isStaff && (
            <Text color={textColor} isCentered variant="tabLabel">
              {photo.filename}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

function getAspectRatio({ width, height }: MessagePhoto) {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, padding: 6, paddingBottom: 0 },
  tile: { flex: 1, gap: spacing.xs },
  image: { width: '100%', borderRadius: radii.chip },
});
