import { inputLimits, threadCategoryValues } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormBody } from '../../components/form/FormBody';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Header';
import { CategoryPicker } from '../../components/messages/CategoryPicker';
import { RequestPhotosField } from '../../components/messages/RequestPhotosField';
import { Screen } from '../../components/Screen';
import { useAttachments } from '../../hooks/use-outbox';
import { useCreateThread } from '../../hooks/use-threads';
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
  const { category, text = '', photoIds: initialPhotoIds = [] } = route.params ?? {};
  const coupleId = useOwnCoupleId();
  const createThread = useCreateThread(coupleId);
  const attachments = useAttachments(coupleId, route.key, initialPhotoIds);
  const { photoIds } = attachments;
  const { control, formState, handleSubmit } = useForm<RequestValues>({
    resolver: zodResolver(requestSchema),
    defaultValues: { category, text },
  });
  const { field: categoryField, fieldState } = useController({ control, name: 'category' });
  const hasNewPhotos = photoIds.some((photoId) => !initialPhotoIds.includes(photoId));

  async function sendRequest(input: RequestValues) {
    try {
      const thread = await createThread.mutateAsync({ ...input, photoIds });
      showToast(t('messages.request.sent'));
      if (navigation.isFocused()) navigation.replace('Thread', { threadId: thread.id });
    } catch (error) {
      showToast(getSendErrorMessage(error, photoIds), 'error');
    }
  }

  return (
    <Screen header={<StackHeader title={t('messages.request.title')} />}>
      <FormBody
        hasUnsavedInput={!!formState.dirtyFields.text || hasNewPhotos}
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
