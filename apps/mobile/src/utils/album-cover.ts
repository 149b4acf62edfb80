import { colors } from '@duvak/theme';

/** WCAG level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;
const PREFERRED_TEXT_COLORS = [colors.veilLine, colors.text, colors.textInverse];

// Lengths are fractions of the cover's side.
export const COVER_TEXT_WIDTH = 0.72;
const MAX_FONT_SIZE = 0.128;
const MIN_FONT_SIZE = 0.07;
/** The area that the glyphs may fill. The rest allows for line spacing and ragged line ends. */
const GLYPH_AREA = 0.18;

/** Returns the WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor: string) {
  function readLinearChannel(index: number) {
    const value = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(0) + 0.7152 * readLinearChannel(1) + 0.0722 * readLinearChannel(2)
  );
}

export function getContrastRatio(firstHexColor: string, secondHexColor: string) {
  const ratio = (getLuminance(firstHexColor) + 0.05) / (getLuminance(secondHexColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns gold where it is legible on `swatchHex`. Black is legible wherever white is not. */
export function getCoverTextColor(swatchHex: string) {
  return (
    PREFERRED_TEXT_COLORS.find(
      (color) => getContrastRatio(color, swatchHex) >= MIN_CONTRAST_RATIO,
    ) ?? colors.backgroundInverse
  );
}

/** Returns an upper estimate of the width of `text` in the serif font, in em. */
function estimateTextWidth(text: string) {
  return [...text].reduce(
    (sum, character) => sum + (/[a-zçğıöşü ]/.test(character) ? 0.48 : 0.75),
    0,
  );
}

/** Returns a font size at which `text` fits the cover. Only a very long word is broken. */
export function getCoverFontSize(text: string, coverSize: number) {
  const maxWordWidth = Math.max(...text.split(/\s+/).map(estimateTextWidth));
  const fittingSize = Math.min(
    MAX_FONT_SIZE,
    COVER_TEXT_WIDTH / maxWordWidth,
    Math.sqrt(GLYPH_AREA / estimateTextWidth(text)),
  );
  return Math.max(MIN_FONT_SIZE, fittingSize) * coverSize;
}
