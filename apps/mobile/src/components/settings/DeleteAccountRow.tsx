import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';

/** Only staff delete an account, so this opens a request to the studio. */
export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('messages.deleteAccount.title');

  function openRequest() {
    setIsOpen(false);
    const text = t('messages.deleteAccount.requestText');
    navigation.navigate('NewRequest', { category: 'other', text });
  }

  return (
    <>
      <Row icon={UserX} onPress={() => setIsOpen(true)} tint="error" title={title} />
      <ConfirmSheet
        confirmLabel={t('messages.deleteAccount.confirm')}
        isOpen={isOpen}
        message={t('messages.deleteAccount.message')}
        onClose={() => setIsOpen(false)}
        onConfirm={openRequest}
        title={title}
      />
    </>
  );
}
