import { colors } from '@duvak/theme';
import fc from 'fast-check';

import { getContrastRatio, getCoverFontSize, getCoverTextColor } from '../album-cover';

const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#777777', 4.48],
  ['#ff0000', '#ffffff', 4],
  ['#0000ff', '#ffffff', 8.59],
])('computes the WCAG contrast of %s and %s as %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

it('chooses a text colour with a contrast of 4.5 on any swatch', () => {
  fc.assert(
    fc.property(hexColors, (swatchHex) => {
      expect(getContrastRatio(getCoverTextColor(swatchHex), swatchHex)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 5000 },
  );
});

it('prefers gold on a dark swatch', () => {
  expect(getCoverTextColor('#2f4a3c')).toBe(colors.veilLine);
});

it('never enlarges the font when text is appended', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 20 });
  fc.assert(
    fc.property(texts, texts, (text, suffix) => {
      expect(getCoverFontSize(text + suffix, 200)).toBeLessThanOrEqual(getCoverFontSize(text, 200));
    }),
  );
});

it('reduces the font for 40 characters and keeps it readable', () => {
  const fontSize = getCoverFontSize('W'.repeat(40), 200);

  expect(fontSize).toBeLessThan(getCoverFontSize('Elif & Mert', 200));
  expect(fontSize).toBeGreaterThanOrEqual(12);
});
