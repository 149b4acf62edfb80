import type { AddressDetails } from '@duvak/api-types';

import { formatPhone } from './phone';

/** Returns the lines of a shipping label, starting with the recipient. */
export function formatAddressLines(address: AddressDetails) {
  return [
    address.recipient,
    address.line,
    `${address.postalCode} ${address.district} / ${address.city}`,
    formatPhone(address.phoneE164),
  ];
}
