import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AuthFrame } from '../../components/auth/AuthFrame';
import { SignInForm } from '../../components/auth/SignInForm';
import { UnlockButton } from '../../components/auth/UnlockButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContactStudioSheet } from '../../components/settings/ContactStudioSheet';
import { useAppScope } from '../../stores/app-scope';

export function SignInScreen() {
  const { t } = useTranslation();
  const { isExpired, lockedSession } = useStore(useAppScope().sessionStore);
  const unlockFailure = lockedSession?.unlockFailure;
  const [isContactOpen, setIsContactOpen] = useState(false);

  return (
    <AuthFrame message={t(lockedSession ? 'auth.lockedHint' : 'auth.hint')} title={t('auth.title')}>
      {isExpired && <Banner icon={Info} message={t('errors.unauthenticated')} />}
      {unlockFailure && unlockFailure !== 'cancelled' && (
        <Banner icon={Info} message={t(`biometrics.unlock.${unlockFailure}`)} tint="warning" />
      )}
      <SignInForm initialPhoneE164={lockedSession?.account.username} />
      {lockedSession && unlockFailure !== 'invalidated' && <UnlockButton />}
      <Button
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() => setIsContactOpen(true)}
        variant="text"
      />
      <ContactStudioSheet
        isOpen={isContactOpen}
        message={t('auth.forgotPasswordHint')}
        onClose={() => setIsContactOpen(false)}
        title={t('auth.forgotPassword')}
      />
    </AuthFrame>
  );
}
