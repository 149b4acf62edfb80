import {
  inputLimits,
  productKindValues,
  type PhotoSummary,
  type Product,
  type ProductInput,
} from '@duvak/api-types';
import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Language } from '../i18n/resources';
import { createTextSchema } from './field-schemas';
import { formatAmount, formatMoney, parsePrice } from './money';

const limits = inputLimits.ProductInput;
const optionLimits = inputLimits.ProductOptionInput;

export type ProductValues = z.input<ReturnType<typeof createProductSchema>>;
export type ProductControl = Control<ProductValues, unknown, ProductInput>;

export const EMPTY_OPTION = { label: '', price: '' };

/** Outputs kuruş from a typed price. */
function createPriceSchema(language: Language) {
  const { minimum, maximum } = optionLimits.priceMinor;
  const range = { min: formatMoney(minimum, language), max: formatMoney(maximum, language) };
  return z
    .string()
    .transform((text, context) => {
      const result = parsePrice(text);
      if ('priceMinor' in result) return result.priceMinor;
      context.addIssue(t(`products.priceErrors.${result.error}`));
      return z.NEVER;
    })
    .refine((priceMinor) => priceMinor >= minimum && priceMinor <= maximum, {
      error: () => t('products.priceErrors.range', range),
    });
}

export function createProductSchema(language: Language) {
  const optionSchema = z
    .object({
      // `useFieldArray` reserves the name `id`.
      optionId: z.string().optional(),
      label: createTextSchema(optionLimits.label),
      price: createPriceSchema(language),
    })
    .transform(({ optionId, label, price }) => ({ id: optionId, label, priceMinor: price }));
  return z
    .object({
      kind: z.enum(productKindValues),
      name: createTextSchema(limits.name),
      description: createTextSchema(limits.description),
      image: z.custom<PhotoSummary>().nullable(),
      options: z.array(optionSchema),
      active: z.boolean(),
    })
    .transform(({ image, ...fields }): ProductInput => ({ ...fields, imageId: image?.id }));
}

export function createProductValues(
  product: Product | undefined,
  language: Language,
): ProductValues {
  const options = product?.options.map(({ id, label, priceMinor }) => ({
    optionId: id,
    label,
    price: formatAmount(priceMinor, language),
  }));
  return {
    kind: product?.kind ?? 'print',
    name: product?.name ?? '',
    description: product?.description ?? '',
    image: product?.image ?? null,
    options: options ?? [EMPTY_OPTION],
    active: product?.active ?? limits.active.default,
  };
}
