import { normalizeText } from './text';

/** Lowercasing İ outside a Turkish locale yields an i with a combining dot (U+0307). */
function foldName(name: string) {
  return normalizeText(name)
    .toLowerCase()
    .replace(/ı|i\u0307/g, 'i')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ');
}

/** Ignores letter case, the dot of the Turkish i, and a keyboard's spaces and curly apostrophes. */
export function isSameName(typedName: string, name: string) {
  return foldName(typedName) === foldName(name);
}
