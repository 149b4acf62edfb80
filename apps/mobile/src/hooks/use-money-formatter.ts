import { useLanguage } from '../i18n/language-preference';
import { formatMoney } from '../utils/money';

/** Returns `formatMoney` for the current language. */
export function useMoneyFormatter() {
  const language = useLanguage();
  return (amountMinor: number) => formatMoney(amountMinor, language);
}
