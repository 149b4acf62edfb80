import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';

export function CouplesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountButton = (
    <IconButton
      icon={CircleUser}
      label={t('settings.account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.couples')} trailing={accountButton} />}>
      {null}
    </Screen>
  );
}
