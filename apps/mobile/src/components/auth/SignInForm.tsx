import { spacing } from '@duvak/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSignIn } from '../../hooks/use-auth';
import { useCountdown } from '../../hooks/use-countdown';
import { getErrorMessage } from '../../i18n/error-message';
import { hasErrorCode } from '../../services/api-error';
import { formatCountdown } from '../../utils/dates';
import { phoneSchema } from '../../utils/field-schemas';
import { maskPhoneInput, parsePhoneE164 } from '../../utils/phone';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormPasswordField } from '../form/FormPasswordField';
import { FormPhoneField } from '../form/FormPhoneField';

const signInSchema = z.object({
  phone: phoneSchema,
  password: z.string().min(1, { error: () => translate('auth.passwordRequired') }),
});

export function SignInForm({ initialPhoneE164 = '' }: { initialPhoneE164?: string }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phone: maskPhoneInput(initialPhoneE164), password: '' },
  });
  const [failure, setFailure] = useState<Error | null>(null);

  // The server locks a number, not a phone, so another number can still sign in.
  const { remainingSeconds, startCountdown } = useCountdown();
  const [lockedPhone, setLockedPhone] = useState<string>();
  const typedPhone = useWatch({ control, name: 'phone' });
  const isLocked = remainingSeconds > 0 && parsePhoneE164(typedPhone) === lockedPhone;

  function showSignInError(error: Error, phone: string) {
    if (hasErrorCode(error, 'invalid_credentials')) {
      setError('password', { message: getErrorMessage(error) });
    } else if (hasErrorCode(error, 'sign_in_locked')) {
      setLockedPhone(phone);
      startCountdown(error.problem?.retryAfterSeconds ?? 0);
    } else {
      setFailure(error);
    }
  }

  function submitForm() {
    // The keyboard's Go key stays enabled while the button is disabled.
    if (signIn.isPending || isLocked) return;
    void handleSubmit((input) => {
      setFailure(null);
      signIn.mutate(input, { onError: (error) => showSignInError(error, input.phone) });
    })();
  }

  return (
    <View style={styles.form}>
      <FormPhoneField
        autoComplete="username"
        control={control}
        enterKeyHint="next"
        label={t('auth.phone')}
        name="phone"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        autoComplete="current-password"
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submitForm}
      />
      {isLocked && (
        <Banner
          icon={Clock}
          message={t('auth.locked', { time: formatCountdown(remainingSeconds) })}
          tint="warning"
        />
      )}
      {failure && <Banner icon={CloudOff} message={getErrorMessage(failure)} tint="error" />}
      <Button
        isDisabled={isLocked}
        isLoading={signIn.isPending}
        label={t(failure ? 'common.actions.retry' : 'auth.submit')}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
