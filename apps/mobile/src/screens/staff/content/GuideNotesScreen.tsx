import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { GuideNoteList } from '../../../components/content/GuideNoteList';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useGuideNotes } from '../../../hooks/use-guide-notes';
import type { ScreenProps } from '../../../navigation/stack';

export function GuideNotesScreen({ navigation }: ScreenProps<'GuideNotes'>) {
  const { t } = useTranslation();
  const notesQuery = useGuideNotes();
  const addNote = () => navigation.navigate('GuideNoteEditor', {});

  const header = (
    <StackHeader
      subtitle={t('content.guide.subtitle')}
      title={t('content.guide.title')}
      trailing={
        <IconButton
          icon={Plus}
          label={t('content.guide.add')}
          onPress={addNote}
          variant="primary"
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={notesQuery}>
        {(notes) => (
          <ScrollContent refreshQueries={[notesQuery]}>
            {notes.length > 0 ? (
              <GuideNoteList notes={notes} />
            ) : (
              <EmptyState
                action={{ label: t('content.guide.empty.action'), onPress: addNote }}
                icon={NotebookText}
                message={t('content.guide.empty.message')}
                title={t('content.guide.empty.title')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
