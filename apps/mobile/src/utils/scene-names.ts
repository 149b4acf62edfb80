import type { Scene } from '@duvak/api-types';

import { normalizeText } from './text';

/** The scene name of a photo that has no scene. */
export const NO_SCENE = '';

/** Returns the existing name that the server takes `name` for, by English or Turkish case rules. */
export function findSceneName(scenes: readonly Scene[], name: string) {
  const text = normalizeText(name);
  const names = scenes.flatMap((scene) => scene.name ?? []);
  if (names.includes(text)) return text;
  return names.find(
    (candidate) =>
      candidate.toLowerCase() === text.toLowerCase() ||
      toTurkishLowerCase(candidate) === toTurkishLowerCase(text),
  );
}

function toTurkishLowerCase(text: string) {
  return text.replaceAll('I', 'ı').replaceAll('İ', 'i').toLowerCase();
}
