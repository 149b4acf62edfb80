import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ContactStudioSheet } from '../settings/ContactStudioSheet';

export function RequestLinkButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('deliveries.requestLink')} onPress={() => setIsOpen(true)} variant="text" />
      <ContactStudioSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.contact.title')}
      />
    </>
  );
}
