import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoupleList } from '../../components/couples/CoupleList';
import { CoupleSearchField } from '../../components/couples/CoupleSearchField';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCouples } from '../../hooks/use-couples';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { normalizeText } from '../../utils/text';

const SEARCH_DEBOUNCE_MS = 200;

export function CouplesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const couplesQuery = useCouples(useDebouncedValue(normalizeText(searchText), SEARCH_DEBOUNCE_MS));

  const actions = (
    <>
      <NotificationBell />
      <IconButton
        icon={CircleUser}
        label={t('settings.account')}
        onPress={() => navigation.navigate('Account')}
      />
      <IconButton
        icon={Plus}
        label={t('couples.create.title')}
        onPress={() => navigation.navigate('CreateCouple')}
        variant="primary"
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.couples')} trailing={actions} />}>
      <CoupleSearchField onChangeText={setSearchText} text={searchText} />
      <QueryView query={couplesQuery}>
        {({ couples, search }) => (
          <CoupleList couples={couples} query={couplesQuery} search={search} />
        )}
      </QueryView>
    </Screen>
  );
}
