import { textStyles } from '@duvak/theme';

import { fitNamesToLine } from '../hero-names';

it('keeps short names at the display size', () => {
  expect(fitNamesToLine('Elif & Mert', 350).fontSize).toBe(textStyles.display.fontSize);
});

it('shrinks names on a narrower line', () => {
  const wideLineSize = fitNamesToLine('Defne & Kerem', 260).fontSize;

  expect(fitNamesToLine('Defne & Kerem', 190).fontSize).toBeLessThan(wideLineSize);
});

it('stops shrinking long names at the section size', () => {
  const names = 'Ayşe Gülümser Nur & Muhammed Abdurrahman';

  expect(fitNamesToLine(names, 190).fontSize).toBe(textStyles.section.fontSize);
});
