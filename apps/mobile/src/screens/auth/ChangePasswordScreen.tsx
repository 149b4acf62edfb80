import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import i18next from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useChangePassword } from '../../hooks/use-auth';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountScope } from '../../stores/account-scope';
import { showToast } from '../../stores/toast-store';
import { createTextSchema } from '../../utils/field-schemas';
import { showSubmitError } from '../../utils/form-errors';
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

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { isDirty, isSubmitting } = form.formState;

  function submitForm() {
    void form.handleSubmit(async (input) => {
      try {
        await changePassword.mutateAsync(input);
        showToast(t('settings.password.changed'));
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        showSubmitError(form, error);
      }
    })();
  }

  return (
    <Screen header={<StackHeader title={t('settings.password.title')} />}>
      <ScrollContent hasFooter>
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
      </ScrollContent>
      <Footer note={t(`settings.password.notes.${role}`)}>
        <Button
          isLoading={isSubmitting}
          label={t('settings.password.submit')}
          needsConnection
          onPress={submitForm}
        />
      </Footer>
      <DiscardGuard hasUnsavedInput={isDirty} isSaving={isSubmitting} />
    </Screen>
  );
}
