import { textStyles } from '@duvak/theme';

import { countCharacters } from './text';

/** The mean advance of a name's characters in the serif, rounded up, as a fraction of its size. */
const CHARACTER_WIDTH_EM = 0.52;
const LINE_HEIGHT_EM = 1.1;

/** Returns the largest size, from `section` to `display`, that fits `names` in `lineWidth` points. */
export function fitNamesToLine(names: string, lineWidth: number) {
  const fittingSize = Math.floor(lineWidth / (countCharacters(names) * CHARACTER_WIDTH_EM));
  const { section, display } = textStyles;
  const fontSize = Math.min(Math.max(fittingSize, section.fontSize), display.fontSize);
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) };
}
