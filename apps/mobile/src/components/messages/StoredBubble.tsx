import type { Message, ThreadDetail } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useAccountScope } from '../../stores/account-scope';
import { formatPartnerNames } from '../../utils/text';
import { Bubble, BubbleCaption } from './Bubble';
import { MessagePhotos } from './MessagePhotos';

export function StoredBubble({ message, thread }: { message: Message; thread: ThreadDetail }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isOwn = useAccountScope().account.role === message.authorRole;
  const deletedCount = message.photoIds.length - message.photos.length;

  function getAuthor() {
    if (message.authorRole === 'staff') return message.staffName ?? t('messages.thread.studio');
    return isOwn ? undefined : formatPartnerNames(thread.partnerNames);
  }

  const captionParts = [
    deletedCount > 0 && t('messages.thread.deletedPhotos', { count: deletedCount }),
    getAuthor(),
    formatDate(message.sentAt, 'time'),
  ];
  const photos = message.photos.length > 0 && (
    <MessagePhotos
      coupleId={thread.coupleId}
      photos={message.photos}
      textColor={isOwn ? 'textInverse' : 'textSecondary'}
    />
  );
  return (
    <Bubble isOwn={isOwn} photos={photos} text={message.text}>
      <BubbleCaption>{captionParts.filter(Boolean).join(' · ')}</BubbleCaption>
    </Bubble>
  );
}
