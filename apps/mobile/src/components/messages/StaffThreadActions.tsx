import type { Thread } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseThread } from '../../hooks/use-threads';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';

export function StaffThreadActions({ thread: { id, coupleId, status } }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeThread = useCloseThread(id);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const buttonProps = { isCompact: true, style: styles.button, variant: 'secondary' } as const;

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        label={t('messages.thread.viewCouple')}
        onPress={() => navigation.navigate('CoupleDetail', { coupleId })}
      />
      {status !== 'closed' && (
        <Button
          {...buttonProps}
          label={t('messages.close.action')}
          onPress={() => setIsConfirmOpen(true)}
        />
      )}
      <ConfirmRequestSheet
        confirmLabel={t('messages.close.action')}
        isOpen={isConfirmOpen}
        message={t(status === 'open' ? 'messages.close.unanswered' : 'messages.close.message')}
        onClose={() => setIsConfirmOpen(false)}
        sendRequest={closeThread.mutateAsync}
        successMessage={t('messages.close.done')}
        title={t('messages.close.title')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  button: { flex: 1 },
});
