import type { GuideNote } from '@duvak/api-types';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteGuideNote } from '../../hooks/use-guide-management';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { IconButton } from '../IconButton';

export function DeleteNoteButton({ note, onDeleted }: { note: GuideNote; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deleteNote = useDeleteGuideNote(note.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('content.guide.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isOpen={isConfirming}
        message={t('content.guide.delete.message', { title: note.title })}
        onClose={() => setIsConfirming(false)}
        sendRequest={() => deleteNote.mutateAsync().then(onDeleted)}
        successMessage={t('content.guide.delete.done')}
        title={t('content.guide.delete.title')}
      />
    </>
  );
}
