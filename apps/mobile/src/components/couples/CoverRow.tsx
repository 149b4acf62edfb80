import type { PhotoSummary } from '@duvak/api-types';
import { radii, sizes } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '../PhotoImage';
import { Row } from '../Row';

export function CoverRow({ coupleId, photo }: { coupleId: string; photo: PhotoSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      leading={
        <PhotoImage
          path={photo.thumbUrl}
          placeholderColor={photo.placeholder}
          style={styles.photo}
        />
      }
      onPress={() => navigation.navigate('ChooseCover', { coupleId })}
      subtitle={t('couples.cover.summary')}
      title={t('couples.cover.title')}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.chip },
});
