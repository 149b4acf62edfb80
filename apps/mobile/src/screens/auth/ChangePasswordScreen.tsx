import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormBody } from '../../components/form/FormBody';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useChangePassword } from '../../hooks/use-auth';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useAccountScope } from '../../stores/account-scope';
import { createTextSchema } from '../../utils/field-schemas';
import { countCharacters } from '../../utils/text';

const limits = inputLimits.PasswordChangeInput;
const min = limits.newPassword.minLength;

const passwordSchema = z
  .object({
    currentPassword: createTextSchema(limits.currentPassword),
    newPassword: createTextSchema(limits.newPassword).refine(
      (password) => countCharacters(password) >= min,
      { error: () => i18next.t('settings.password.tooShort', { min }) },
    ),
  })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ['newPassword'],
    error: () => i18next.t('settings.password.unchanged'),
  });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async (input) => {
    await changePassword.mutateAsync(input);
    return t('settings.password.changed');
  });

  return (
    <Screen header={<StackHeader title={t('settings.password.title')} />}>
      <FormBody
        hasUnsavedInput={isDirty}
        isSubmitting={isSubmitting}
        note={t(`settings.password.notes.${role}`)}
        onSubmit={submitForm}
        submitLabel={t('settings.password.submit')}
      >
        <FormPasswordField
          autoComplete="current-password"
          control={form.control}
          enterKeyHint="next"
          label={t('settings.password.current')}
          name="currentPassword"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormPasswordField
          autoComplete="new-password"
          control={form.control}
          enterKeyHint="done"
          hint={t('settings.password.hint', { min })}
          label={t('settings.password.new')}
          name="newPassword"
        />
      </FormBody>
    </Screen>
  );
}
