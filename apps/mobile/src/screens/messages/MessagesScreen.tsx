import { useNavigation } from '@react-navigation/native';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ThreadList } from '../../components/messages/ThreadList';
import { Screen } from '../../components/Screen';
import { useCoupleThreads } from '../../hooks/use-threads';
import { useOwnCoupleId } from '../../stores/account-scope';

export function MessagesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useCoupleThreads(useOwnCoupleId());
  const openNewRequest = () => navigation.navigate('NewRequest');

  const newRequestButton = (
    <IconButton
      icon={SquarePen}
      label={t('messages.request.title')}
      onPress={openNewRequest}
      variant="primary"
    />
  );
  const emptyState = (
    <EmptyState
      action={{ label: t('messages.list.empty.action'), onPress: openNewRequest }}
      icon={MessageCircleHeart}
      message={t('messages.list.empty.message')}
      tint="accent"
      title={t('messages.list.empty.title')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.messages')} trailing={newRequestButton} />}>
      <ThreadList emptyState={emptyState} query={threadsQuery} />
    </Screen>
  );
}
