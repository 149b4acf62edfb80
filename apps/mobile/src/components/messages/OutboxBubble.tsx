import { spacing } from '@duvak/theme';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutbox, usePhotosByIds } from '../../hooks/use-outbox';
import type { OutboxMessage } from '../../stores/outbox-store';
import { getSendErrorMessage } from '../../utils/message-input';
import { Button } from '../Button';
import { Text } from '../Text';
import { Bubble, BubbleCaption } from './Bubble';
import { MessagePhotos } from './MessagePhotos';

interface OutboxBubbleProps {
  message: OutboxMessage;
  coupleId: string;
}

/** A reply that is being sent, or that failed and can be retried or edited. */
export function OutboxBubble({ message, coupleId }: OutboxBubbleProps) {
  const { t } = useTranslation();
  const photos = message.photoIds.length > 0 && (
    <OutboxPhotos coupleId={coupleId} message={message} />
  );
  return (
    <Bubble isOwn photos={photos} text={message.text}>
      {message.status === 'failed' ? (
        <FailureActions message={message} />
      ) : (
        <BubbleCaption>{t('messages.outbox.sending')}</BubbleCaption>
      )}
    </Bubble>
  );
}

function OutboxPhotos({ message, coupleId }: OutboxBubbleProps) {
  const photos = usePhotosByIds(coupleId, message.photoIds);
  return <MessagePhotos coupleId={coupleId} photos={photos} textColor="textInverse" />;
}

function FailureActions({ message }: { message: OutboxMessage }) {
  const { t } = useTranslation();
  const retryMessage = useOutbox((state) => state.retryMessage);
  const editMessage = useOutbox((state) => state.editMessage);
  const reason = message.error ? ` ${getSendErrorMessage(message.error, message.photoIds)}` : '';
  return (
    <>
      <Text color="error" role="alert" style={styles.error} variant="secondary">
        {`${t('messages.outbox.failed')}.${reason}`}
      </Text>
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('common.actions.edit')}
          onPress={() => editMessage(message.idempotencyKey)}
          variant="text"
        />
        <Button
          icon={RotateCw}
          isCompact
          label={t('common.actions.retry')}
          needsConnection
          onPress={() => retryMessage(message.idempotencyKey)}
          variant="secondary"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  error: { maxWidth: '82%', marginHorizontal: 6, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.md },
});
