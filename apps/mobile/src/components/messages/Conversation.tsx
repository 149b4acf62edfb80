import type { ThreadDetail } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/use-current-time';
import { useUndeliveredMessages } from '../../hooks/use-outbox';
import { useMarkThreadRead } from '../../hooks/use-threads';
import { useLanguage } from '../../i18n/language-preference';
import { formatDayLabel } from '../../utils/message-times';
import { buildThreadItems, type ThreadItem } from '../../utils/thread-items';
import { Text } from '../Text';
import { Composer } from './Composer';
import { OutboxBubble } from './OutboxBubble';
import { StoredBubble } from './StoredBubble';

/** The messages of `thread` above its composer. */
export function Conversation({ thread }: { thread: ThreadDetail }) {
  const now = useCurrentTime();
  const language = useLanguage();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const outboxMessages = useUndeliveredMessages(thread);
  const items = useMemo(
    () => buildThreadItems(thread.messages, outboxMessages),
    [thread.messages, outboxMessages],
  );
  useMarkThreadRead(thread);

  function renderItem({ item }: { item: ThreadItem }) {
    return (
      <View>
        {item.startsDay && (
          <Text color="textSecondary" isCentered style={styles.day} variant="secondary">
            {formatDayLabel(item.instant, now, language)}
          </Text>
        )}
        {item.kind === 'stored' ? (
          <StoredBubble message={item.message} thread={thread} />
        ) : (
          <OutboxBubble coupleId={thread.coupleId} message={item.message} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        contentContainerStyle={styles.content}
        data={items}
        // The newest message is at offset 0, so it stays in view when the keyboard opens.
        inverted
        keyboardShouldPersistTaps="handled"
        ref={listRef}
        renderItem={renderItem}
      />
      <Composer onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} thread={thread} />
    </>
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short thread starts.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  day: { marginTop: spacing.xs, marginBottom: spacing.md },
});
