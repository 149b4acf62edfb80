// Amounts are non-negative integers in kuruş. Conversions work on digits, never on fractions.
import type { Language } from '../i18n/resources';

const NOTATIONS = {
  en: { groupSeparator: ',', decimalSeparator: '.', currency: 'TRY' },
  tr: { groupSeparator: '.', decimalSeparator: ',', currency: 'TL' },
} satisfies Record<Language, unknown>;

const LIRA_AFFIX = /^(₺|TRY|TL\.?|lira)|(₺|TRY|TL\.?|lira)$/gi;
const FOREIGN_CURRENCY = /[$€£]|USD|EUR|GBP/i;
/** One separator before three digits, as in `1.250`, can group thousands or start decimals. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each captures the lira and the decimals. A group separator differs from the decimal one. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

export type PriceError = 'empty' | 'foreignCurrency' | 'ambiguous' | 'tooManyDecimals' | 'invalid';

export type PriceResult = { priceMinor: number } | { error: PriceError };

/** Returns `1,250.50` or `1.250,50`, which `parsePrice` reads back in either language. */
export function formatAmount(amountMinor: number, language: Language) {
  const { groupSeparator, decimalSeparator } = NOTATIONS[language];
  const digits = String(amountMinor).padStart(3, '0');
  const lira = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return lira + decimalSeparator + digits.slice(-2);
}

/** Returns `1,250.50 TRY` or `1.250,50 TL`. */
export function formatMoney(amountMinor: number, language: Language) {
  return `${formatAmount(amountMinor, language)} ${NOTATIONS[language].currency}`;
}

export function calculateTotal(lines: readonly { unitPriceMinor: number; quantity: number }[]) {
  return lines.reduce((total, line) => total + line.unitPriceMinor * line.quantity, 0);
}

export function getLowestPrice(options: readonly { priceMinor: number }[]) {
  return Math.min(...options.map((option) => option.priceMinor));
}

/** Reads a typed or pasted price in Turkish or English notation. The caller checks its range. */
export function parsePrice(input: string): PriceResult {
  const text = input.trim().replace(LIRA_AFFIX, '').trim();
  if (text === '') return { error: 'empty' };
  if (FOREIGN_CURRENCY.test(text)) return { error: 'foreignCurrency' };
  if (AMBIGUOUS_AMOUNT.test(text)) return { error: 'ambiguous' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { error: 'invalid' };
  const [, lira = '', decimals = ''] = match;
  if (decimals.length > 2) return { error: 'tooManyDecimals' };
  return { priceMinor: Number(lira.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
}
