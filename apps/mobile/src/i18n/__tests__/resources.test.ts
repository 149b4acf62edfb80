import { resources } from '../resources';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(value: string | object, key = ''): [string, string[]][] {
  if (typeof value === 'string') return [[key, [...new Set(value.match(/{{\w+/g))].sort()]];
  return Object.entries(value).flatMap(([name, child]) =>
    listPlaceholders(child as string | object, `${key}.${name}`),
  );
}

it('has the same keys and placeholders in Turkish and English', () => {
  const expected = Object.fromEntries(listPlaceholders(resources.en));

  expect(Object.fromEntries(listPlaceholders(resources.tr))).toEqual(expected);
});
