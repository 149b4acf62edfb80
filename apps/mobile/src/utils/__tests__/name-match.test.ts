import { isSameName } from '../name-match';

it.each([
  ['IŞIL', 'Işıl'],
  ['işil', 'Işıl'],
  ['ışıl', 'Işıl'],
  ['ipek', 'İpek'],
  ['IPEK', 'İpek'],
  ['ELİF', 'Elif'],
  [' elif  su ', 'Elif Su'],
  ['Gu\u0308l', 'Gül'],
  ['D’Arcy', "D'Arcy"],
])('accepts "%s" for "%s"', (typedName, name) => {
  expect(isSameName(typedName, name)).toBe(true);
});

it.each(['', 'Eli', 'Mert'])('refuses "%s" for "Elif"', (typedName) => {
  expect(isSameName(typedName, 'Elif')).toBe(false);
});
