import { inputLimits, threadCategoryValues } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormBody } from '../../components/form/FormBody';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Header';
import { CategoryPicker } from '../../components/messages/CategoryPicker';
import { RequestPhotosField } from '../../components/messages/RequestPhotosField';
import { Screen } from '../../components/Screen';
import { useOutbox } from '../../hooks/use-outbox';
import { useRequestDraft } from '../../hooks/use-request-draft';
import type { ScreenProps } from '../../navigation/stack';
import { useOwnCoupleId } from '../../stores/account-scope';
import { showToast } from '../../stores/toast-store';
import { createTextSchema } from '../../utils/field-schemas';
import { getSendErrorMessage } from '../../utils/message-input';

const textLimits = inputLimits.ThreadInput.text;
const requestSchema = z.object({
  category: z.enum(threadCategoryValues, {
    error: () => i18next.t('messages.request.categoryRequired'),
  }),
  text: createTextSchema(textLimits),
});

type RequestValues = z.infer<typeof requestSchema>;

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const coupleId = useOwnCoupleId();
  const { draftId, draft, isEdited, attachments, sendDraft } = useRequestDraft(
    coupleId,
    route.params,
  );
  const updateDraft = useOutbox((state) => state.updateDraft);
  const { control, formState, handleSubmit, subscribe } = useForm<RequestValues>({
    resolver: zodResolver(requestSchema),
    defaultValues: { category: draft.category, text: draft.text ?? '' },
  });
  const { field: categoryField, fieldState } = useController({ control, name: 'category' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          // Other updates carry the values too, and would restore the draft of a sent request.
          if (type === 'change') updateDraft(draftId, values);
        },
      }),
    [subscribe, updateDraft, draftId],
  );

  async function sendRequest(input: RequestValues) {
    try {
      const thread = await sendDraft(input);
      showToast(t('messages.request.sent'));
      if (navigation.isFocused()) navigation.replace('Thread', { threadId: thread.id });
    } catch (error) {
      showToast(getSendErrorMessage(error, attachments.photoIds), 'error');
    }
  }

  return (
    <Screen header={<StackHeader title={t('messages.request.title')} />}>
      <FormBody
        hasUnsavedInput={isEdited}
        isSubmitting={formState.isSubmitting}
        onSubmit={() => void handleSubmit(sendRequest)()}
        submitLabel={t('messages.request.send')}
      >
        <CategoryPicker
          error={fieldState.error?.message}
          onChange={categoryField.onChange}
          value={categoryField.value}
        />
        <FormTextField
          characterLimit={textLimits.maxLength}
          control={control}
          label={t('messages.request.text')}
          multiline
          name="text"
          placeholder={t(`messages.request.placeholders.${categoryField.value ?? 'other'}`)}
        />
        <RequestPhotosField {...attachments} coupleId={coupleId} />
      </FormBody>
    </Screen>
  );
}
