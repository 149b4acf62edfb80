import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function ChangePasswordRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={KeyRound}
      onPress={() => navigation.navigate('ChangePassword')}
      tint="warning"
      title={t('settings.password.title')}
    />
  );
}
