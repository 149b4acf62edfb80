// Form field schemas. Pass them the limits in `inputLimits`, which the server also enforces.
// Messages are functions so that they are translated at validation time.
import { t } from 'i18next';
import { z } from 'zod';

import { parsePhoneE164 } from './phone';
import { countCharacters, normalizeText } from './text';

/** Outputs normalized text. The field is required if `minLength` is set. */
export function createTextSchema(limits: { minLength?: number; maxLength: number }) {
  return z
    .string()
    .refine((text) => !limits.minLength || countCharacters(text) > 0, {
      error: () => t('common.validation.required'),
    })
    .refine((text) => countCharacters(text) <= limits.maxLength, {
      error: () => t('common.validation.tooLong', { max: limits.maxLength }),
    })
    .transform(normalizeText);
}

/** Outputs a number from typed digits. */
export function createIntegerSchema({ minimum, maximum }: { minimum: number; maximum: number }) {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum, {
      error: () => t('common.validation.integerRange', { min: minimum, max: maximum }),
    })
    .transform(Number);
}

/** Outputs the number in E.164 format. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('common.validation.phoneRequired') })
  .transform(parsePhoneE164)
  .pipe(z.string({ error: () => t('errors.invalid_phone') }));

export const calendarDateSchema = z.iso.date({ error: () => t('common.validation.dateRequired') });
