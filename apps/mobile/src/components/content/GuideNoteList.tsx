import type { GuideNote } from '@duvak/api-types';
import { sizes, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/use-connection';
import { useReorderGuideNotes } from '../../hooks/use-guide-management';
import { showErrorToast } from '../../stores/toast-store';
import { IconButton } from '../IconButton';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows a move at once, and reverts it if the server refuses. */
export function GuideNoteList({ notes: savedNotes }: { notes: readonly GuideNote[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const reorderNotes = useReorderGuideNotes();
  const notes = reorderNotes.isPending ? reorderNotes.variables : savedNotes;

  function moveNote(note: GuideNote, targetIndex: number) {
    const reorderedNotes = notes.filter(({ id }) => id !== note.id);
    reorderedNotes.splice(targetIndex, 0, note);
    reorderNotes.mutate(reorderedNotes, { onError: showErrorToast });
    AccessibilityInfo.announceForAccessibility(
      t('content.guide.moved', { number: targetIndex + 1, total: notes.length }),
    );
  }

  return (
    <RowGroup>
      {notes.map((note, index) => (
        <View key={note.id} style={styles.row}>
          <Touchable
            onPress={() => navigation.navigate('GuideNoteEditor', { note })}
            style={styles.note}
          >
            <Text color="accent" style={styles.number} variant="section">
              {index + 1}
            </Text>
            <Text style={styles.title} variant="bodyStrong">
              {note.title}
            </Text>
          </Touchable>
          <IconButton
            icon={ArrowUp}
            isDisabled={isOffline || index === 0}
            label={t('content.guide.moveUp', { title: note.title })}
            onPress={() => moveNote(note, index - 1)}
            variant="plain"
          />
          <IconButton
            icon={ArrowDown}
            isDisabled={isOffline || index === notes.length - 1}
            label={t('content.guide.moveDown', { title: note.title })}
            onPress={() => moveNote(note, index + 1)}
            variant="plain"
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  note: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: spacing.xl, textAlign: 'center' },
  title: { flex: 1 },
});
