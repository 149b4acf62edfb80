import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveLanguage, useLanguage } from '../../i18n/language-preference';
import { languages, type Language } from '../../i18n/resources';
import { showErrorToast } from '../../stores/toast-store';
import { OptionRow } from '../OptionRow';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

export function LanguageRow() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(language: Language) {
    setIsOpen(false);
    saveLanguage(language).catch(showErrorToast);
  }

  return (
    <>
      <Row
        icon={Languages}
        onPress={() => setIsOpen(true)}
        subtitle={t(`settings.languages.${currentLanguage}`)}
        title={t('settings.language')}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.language')}>
        <RowGroup>
          {languages.map((language) => (
            <OptionRow
              isSelected={language === currentLanguage}
              key={language}
              onSelect={() => selectLanguage(language)}
              title={t(`settings.languages.${language}`)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
