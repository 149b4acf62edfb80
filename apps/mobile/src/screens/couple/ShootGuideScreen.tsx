import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GuideNoteCard } from '../../components/guide/GuideNoteCard';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useGuideNotes } from '../../hooks/use-guide-notes';
import type { ScreenProps } from '../../navigation/stack';

export function ShootGuideScreen({ navigation }: ScreenProps<'ShootGuide'>) {
  const { t } = useTranslation();
  const notesQuery = useGuideNotes();
  const count = notesQuery.data?.length;
  const subtitle = count ? t('guide.noteCount', { count }) : undefined;

  return (
    <Screen header={<StackHeader subtitle={subtitle} title={t('guide.title')} />}>
      <QueryView query={notesQuery}>
        {(notes) => (
          <ScrollContent refreshQueries={[notesQuery]}>
            {notes.length === 0 && (
              <EmptyState
                icon={BookOpen}
                message={t('guide.empty.message')}
                title={t('guide.empty.title')}
              />
            )}
            {notes.map((note, index) => (
              <GuideNoteCard
                key={note.id}
                note={note}
                number={index + 1}
                onPress={() => navigation.navigate('GuideNote', { noteId: note.id })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
