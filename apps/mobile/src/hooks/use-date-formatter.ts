import { useLanguage } from '../i18n/language-preference';
import { formatDate, type DateFormat } from '../utils/dates';

/** Returns `formatDate` for the current language. */
export function useDateFormatter() {
  const language = useLanguage();
  return (value: string, format: DateFormat) => formatDate(value, format, language);
}
