import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/use-auth';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={LogOut}
        onPress={() => setIsOpen(true)}
        tint="accent"
        title={t('settings.signOut.action')}
      />
      <ConfirmSheet
        confirmLabel={t('settings.signOut.action')}
        isDestructive
        isOpen={isOpen}
        message={t('settings.signOut.message')}
        onClose={() => setIsOpen(false)}
        onConfirm={signOut}
        title={t('settings.signOut.title')}
      />
    </>
  );
}
