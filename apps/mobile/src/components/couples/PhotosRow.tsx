import type { Couple } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function PhotosRow({ couple: { id: coupleId, photoCount: count } }: { couple: Couple }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Images}
      onPress={() => navigation.navigate('CouplePhotos', { coupleId })}
      subtitle={count > 0 ? t('common.photoCount', { count }) : t('couples.photos.none')}
      title={t('couples.photos.title')}
    />
  );
}
