import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from './resources';

const LANGUAGE_KEY = 'language';

export function useLanguage(): Language {
  return useTranslation().i18n.resolvedLanguage === 'tr' ? 'tr' : 'en';
}

/** Switches to `language`, which replaces the device's language from now on. */
export async function saveLanguage(language: Language) {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

/** Applies the saved language, and returns true once it has. */
export function useRestoredLanguage() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreLanguage().finally(() => setIsRestored(true));
  }, []);
  return isRestored;
}

async function restoreLanguage() {
  const language = await AsyncStorage.getItem(LANGUAGE_KEY);
  if (language) await i18next.changeLanguage(language);
}
