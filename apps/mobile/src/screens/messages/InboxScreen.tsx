import { threadStatusValues, type ThreadStatus } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { ThreadList } from '../../components/messages/ThreadList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useInboxThreads } from '../../hooks/use-threads';

const EMPTY_STATE_ART = {
  open: { icon: CheckCheck, tint: 'success' },
  answered: { icon: Reply, tint: 'info' },
  closed: { icon: Archive, tint: 'neutral' },
} as const;

export function InboxScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const threadsQuery = useInboxThreads(status);

  const emptyState = (
    <EmptyState
      {...EMPTY_STATE_ART[status]}
      message={t(`messages.inbox.empty.${status}.message`)}
      title={t(`messages.inbox.empty.${status}.title`)}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.inbox')} />}>
      <View style={styles.filter}>
        <SegmentedControl
          getLabel={(value) => t(`messages.statuses.${value}`)}
          label={t('messages.inbox.filter')}
          onSelect={setStatus}
          selectedValue={status}
          values={threadStatusValues}
        />
      </View>
      <ThreadList emptyState={emptyState} key={status} query={threadsQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
