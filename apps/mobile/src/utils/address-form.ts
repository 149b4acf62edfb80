import { inputLimits, type Address } from '@duvak/api-types';
import { t } from 'i18next';
import { formatWithMask } from 'react-native-mask-input';
import { z } from 'zod';

import { createTextSchema, phoneSchema } from './field-schemas';
import { formatPhone } from './phone';

const limits = inputLimits.AddressInput;
const POSTAL_CODE_LENGTH = limits.postalCode.maxLength;
const POSTAL_CODE_MASK = Array.from({ length: POSTAL_CODE_LENGTH }, () => /\d/);

export const addressSchema = z.object({
  recipient: createTextSchema(limits.recipient),
  phone: phoneSchema,
  line: createTextSchema(limits.line),
  district: createTextSchema(limits.district),
  city: createTextSchema(limits.city),
  postalCode: z.string().length(POSTAL_CODE_LENGTH, {
    error: () => t('addresses.form.invalidPostalCode'),
  }),
  isDefault: z.boolean(),
});

export type AddressValues = z.infer<typeof addressSchema>;

/** Returns the initial values of the form, which are empty without `address`. */
export function getAddressValues(address: Address | undefined): AddressValues {
  return {
    recipient: address?.recipient ?? '',
    phone: address ? formatPhone(address.phoneE164) : '',
    line: address?.line ?? '',
    district: address?.district ?? '',
    city: address?.city ?? '',
    postalCode: address?.postalCode ?? '',
    isDefault: false,
  };
}

export function maskPostalCode(text: string) {
  return formatWithMask({ text, mask: POSTAL_CODE_MASK }).masked;
}
