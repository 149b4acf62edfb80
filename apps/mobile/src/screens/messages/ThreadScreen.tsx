import type { ThreadDetail } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Conversation } from '../../components/messages/Conversation';
import { StaffThreadActions } from '../../components/messages/StaffThreadActions';
import { ThreadStatusBadge } from '../../components/messages/ThreadStatusBadge';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useThread } from '../../hooks/use-threads';
import { useLanguage } from '../../i18n/language-preference';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountScope } from '../../stores/account-scope';
import { formatDayOfYear } from '../../utils/message-times';
import { formatPartnerNames } from '../../utils/text';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const isStaff = useAccountScope().account.role === 'staff';
  const threadQuery = useThread(route.params.threadId);

  const header = threadQuery.data ? (
    <ThreadHeader isStaff={isStaff} thread={threadQuery.data} />
  ) : (
    <StackHeader title={t('messages.thread.title')} />
  );
  return (
    <Screen header={header}>
      <QueryView query={threadQuery}>
        {(thread) => (
          <>
            {isStaff && <StaffThreadActions thread={thread} />}
            <Conversation key={thread.id} thread={thread} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ThreadHeader({ thread, isStaff }: { thread: ThreadDetail; isStaff: boolean }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const language = useLanguage();
  const category = t(`messages.categories.${thread.category}`);
  const date = formatDayOfYear(thread.messages[0]?.sentAt ?? thread.lastMessageAt, now, language);
  return (
    <StackHeader
      subtitle={isStaff ? `${category} · ${date}` : t('messages.thread.started', { date })}
      title={isStaff ? formatPartnerNames(thread.partnerNames) : category}
      trailing={<ThreadStatusBadge status={thread.status} />}
    />
  );
}
