import fc from 'fast-check';

import { languages } from '../../i18n/resources';
import { calculateTotal, formatAmount, formatMoney, parsePrice } from '../money';

const PARAMETERS = { seed: 20270612, numRuns: 300 };
const MAX_PRICE_MINOR = 100_000_000;

// A random bound covers every digit count evenly.
const priceArbitrary = fc
  .integer({ min: 1, max: 8 })
  .chain((digitCount) => fc.integer({ min: 0, max: 10 ** digitCount }));
const languageArbitrary = fc.constantFrom(...languages);

describe('formatMoney', () => {
  it.each([
    [125_050, '1,250.50 TRY', '1.250,50 TL'],
    [90_000, '900.00 TRY', '900,00 TL'],
    [5, '0.05 TRY', '0,05 TL'],
    [MAX_PRICE_MINOR, '1,000,000.00 TRY', '1.000.000,00 TL'],
  ])('formats %i kuruş as %s and %s', (amountMinor, expectedEnglish, expectedTurkish) => {
    expect(formatMoney(amountMinor, 'en')).toBe(expectedEnglish);
    expect(formatMoney(amountMinor, 'tr')).toBe(expectedTurkish);
  });

  it('agrees with Intl.NumberFormat in both languages', () => {
    fc.assert(
      fc.property(priceArbitrary, languageArbitrary, (priceMinor, language) => {
        const format = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });
        const expected = format.format(`${priceMinor}e-2` as unknown as number);
        expect(formatAmount(priceMinor, language)).toBe(expected);
      }),
      PARAMETERS,
    );
  });
});

describe('parsePrice', () => {
  it.each([
    ['450', 45_000],
    ['450,00', 45_000],
    ['450.00', 45_000],
    ['450,', 45_000],
    ['450,5', 45_050],
    [',50', 50],
    ['19.99', 1999],
    ['1.250,50', 125_050],
    ['1,250.50', 125_050],
    ['1 250', 125_000],
    ['1\u202f250,50\u00a0₺', 125_050],
    ['1.000.000', MAX_PRICE_MINOR],
    [' ₺ 450 ', 45_000],
    ['450tl', 45_000],
    ['450 TL.', 45_000],
    ['TRY 450', 45_000],
  ])('reads %j as %i kuruş', (input, priceMinor) => {
    expect(parsePrice(input)).toEqual({ priceMinor });
  });

  it.each([
    ['', 'empty'],
    [' TL', 'empty'],
    ['1.250', 'ambiguous'],
    ['1,250 TL', 'ambiguous'],
    ['1250.505', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['$450', 'foreignCurrency'],
    ['450 EUR', 'foreignCurrency'],
    ['-450', 'invalid'],
    ['12 50', 'invalid'],
    ['1.250.50', 'invalid'],
    ['1e3', 'invalid'],
    [',', 'invalid'],
  ])('refuses %j as %s', (input, error) => {
    expect(parsePrice(input)).toEqual({ error });
  });

  it('reads back every formatted price, with and without its currency', () => {
    fc.assert(
      fc.property(priceArbitrary, languageArbitrary, (priceMinor, language) => {
        expect(parsePrice(formatMoney(priceMinor, language))).toEqual({ priceMinor });
        expect(parsePrice(formatAmount(priceMinor, language))).toEqual({ priceMinor });
      }),
      PARAMETERS,
    );
  });

  it('returns an error or a non-negative integer for any mix of digits and separators', () => {
    const inputArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,- ₺'), maxLength: 12 });
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const result = parsePrice(input);
        expect('error' in result || /^\d+$/.test(String(result.priceMinor))).toBe(true);
      }),
      PARAMETERS,
    );
  });
});

describe('calculateTotal', () => {
  it('equals the exact sum of unit price times quantity', () => {
    const quantity = fc.integer({ min: 1, max: 10 });
    const linesArbitrary = fc.array(fc.record({ unitPriceMinor: priceArbitrary, quantity }), {
      maxLength: 100,
      size: 'max',
    });
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        let expected = BigInt(0);
        for (const line of lines) expected += BigInt(line.unitPriceMinor) * BigInt(line.quantity);
        expect(String(calculateTotal(lines))).toBe(String(expected));
      }),
      PARAMETERS,
    );
  });
});
