import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';
import { ContactStudioSheet } from './ContactStudioSheet';

export function ContactStudioRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.contact.title');
  return (
    <>
      <Row icon={Phone} onPress={() => setIsOpen(true)} tint="success" title={title} />
      <ContactStudioSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} />
    </>
  );
}
