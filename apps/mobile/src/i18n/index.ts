// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';

import { languages, resources } from './resources';

void i18next.use(initReactI18next).init({
  resources,
  lng: findBestLanguageTag(languages)?.languageTag,
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
