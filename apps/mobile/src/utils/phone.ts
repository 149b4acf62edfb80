import parsePhoneNumber from 'libphonenumber-js/max';
import { formatWithMask } from 'react-native-mask-input';

const DEFAULT_REGION = 'TR';

/** Turkish numbers by the way they start. `#` is a digit. */
const TURKISH_MASKS = [
  { prefix: /^\+90[1-9]/, template: '+## ### ### ## ##' },
  { prefix: /^0[1-9]/, template: '#### ### ## ##' },
  { prefix: /^5/, template: '### ### ## ##' },
];

function removeSeparators(input: string) {
  return input.replace(/[^\d+]/g, '');
}

/** Returns `input` in E.164 format, or null if it is not a valid number. */
export function parsePhoneE164(input: string) {
  const number = parsePhoneNumber(removeSeparators(input), DEFAULT_REGION);
  return number?.isValid() ? number.number : null;
}

/** Groups the digits of a Turkish number as it is typed. It never drops a digit. */
export function maskPhoneInput(input: string) {
  const text = removeSeparators(input);
  const template = TURKISH_MASKS.find(({ prefix }) => prefix.test(text))?.template;
  if (!template || text.length > template.replaceAll(' ', '').length) return input;

  const mask = [...template].map((character) => (character === '#' ? /\d/ : character));
  return formatWithMask({ text, mask }).masked;
}

export function formatPhone(phoneE164: string) {
  return parsePhoneNumber(phoneE164)?.formatInternational() ?? phoneE164;
}
