import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GuideNoteCard } from '../../components/guide/GuideNoteCard';
import { MarkdownView } from '../../components/guide/MarkdownView';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useGuideNotes } from '../../hooks/use-guide-notes';
import type { ScreenProps } from '../../navigation/stack';

export function GuideNoteScreen({ navigation, route }: ScreenProps<'GuideNote'>) {
  const { t } = useTranslation();
  const { noteId } = route.params;
  const notesQuery = useGuideNotes();
  const notes = notesQuery.data ?? [];
  const index = notes.findIndex(({ id }) => id === noteId);
  const note = notes[index];
  const nextNote = note && notes[index + 1];
  const subtitle = note && t('guide.position', { number: index + 1, total: notes.length });

  return (
    <Screen header={<StackHeader subtitle={subtitle} title={t('guide.title')} />}>
      <QueryView query={notesQuery}>
        {() => (
          // The key resets the scroll offset for the next note.
          <ScrollContent key={noteId} refreshQueries={[notesQuery]}>
            {note ? (
              <Card>
                <Text role="heading" variant="title">
                  {note.title}
                </Text>
                <MarkdownView markdown={note.bodyMarkdown} />
              </Card>
            ) : (
              <EmptyState
                icon={BookOpen}
                message={t('guide.removed.message')}
                title={t('guide.removed.title')}
              />
            )}
            {nextNote && (
              <>
                <SectionLabel>{t('guide.next')}</SectionLabel>
                <GuideNoteCard
                  note={nextNote}
                  number={index + 2}
                  onPress={() => navigation.setParams({ noteId: nextNote.id })}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
