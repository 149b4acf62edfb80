import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteNoteButton } from '../../../components/content/DeleteNoteButton';
import { MarkdownEditor } from '../../../components/content/MarkdownEditor';
import { FormBody } from '../../../components/form/FormBody';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useCloseAfterDelete } from '../../../hooks/use-close-after-delete';
import { useFormSubmit } from '../../../hooks/use-form-submit';
import { useSaveGuideNote } from '../../../hooks/use-guide-management';
import type { ScreenProps } from '../../../navigation/stack';
import { createTextSchema } from '../../../utils/field-schemas';

const limits = inputLimits.GuideNoteInput;
const noteSchema = z.object({
  title: createTextSchema(limits.title),
  bodyMarkdown: createTextSchema(limits.bodyMarkdown),
});

export function GuideNoteEditorScreen({ route }: ScreenProps<'GuideNoteEditor'>) {
  const { t } = useTranslation();
  const { note } = route.params;
  const saveNote = useSaveGuideNote(note?.id);
  const form = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { title: note?.title ?? '', bodyMarkdown: note?.bodyMarkdown ?? '' },
  });
  const { control, formState } = form;
  const body = useController({ control, name: 'bodyMarkdown' });
  const { isDeleted, markDeleted } = useCloseAfterDelete();

  const submitForm = useFormSubmit(form, async (input) => {
    await saveNote.mutateAsync(input);
    return t('content.guide.saved');
  });

  const header = (
    <StackHeader
      title={t(note ? 'content.guide.edit' : 'content.guide.add')}
      trailing={note && <DeleteNoteButton note={note} onDeleted={markDeleted} />}
    />
  );
  return (
    <Screen header={header}>
      <FormBody
        hasUnsavedInput={formState.isDirty && !isDeleted}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitForm}
        submitLabel={t('common.actions.save')}
      >
        <FormTextField
          characterLimit={limits.title.maxLength}
          control={control}
          label={t('content.guide.noteTitle')}
          name="title"
        />
        <MarkdownEditor
          error={body.fieldState.error?.message}
          label={t('content.guide.noteBody')}
          onChangeText={body.field.onChange}
          text={body.field.value}
        />
      </FormBody>
    </Screen>
  );
}
