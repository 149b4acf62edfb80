import { maskPhoneInput, parsePhoneE164 } from '../phone';

it.each([
  ['0532 123 45 67', '+905321234567'],
  ['5321234567', '+905321234567'],
  ['905321234567', '+905321234567'],
  ['+90 (532) 123-45-67', '+905321234567'],
  ['+90 0532 123 45 67', '+905321234567'],
  ['0090 532 123 45 67', '+905321234567'],
  ['\u202a+90\u00a0532\u00a01234567\u202c', '+905321234567'],
  ['+49 1512 3456789', '+4915123456789'],
])('parses %s after masking', (input, expected) => {
  expect(parsePhoneE164(maskPhoneInput(input))).toBe(expected);
});

it.each(['', 'Elif', '0532 123', '0532 123 45 67 8'])('rejects "%s" after masking', (input) => {
  expect(parsePhoneE164(maskPhoneInput(input))).toBeNull();
});

it.each([
  ['0532', '0532'],
  ['05321', '0532 1'],
  ['05321234567', '0532 123 45 67'],
  ['+905321234567', '+90 532 123 45 67'],
])('masks %s as %s', (input, expected) => {
  expect(maskPhoneInput(input)).toBe(expected);
});
