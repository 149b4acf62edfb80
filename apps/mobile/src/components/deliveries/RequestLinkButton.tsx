import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

export function RequestLinkButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRequest() {
    const text = t('messages.request.newLinkText');
    navigation.navigate('NewRequest', { category: 'delivery', text });
  }

  return <Button label={t('deliveries.requestLink')} onPress={openRequest} variant="text" />;
}
