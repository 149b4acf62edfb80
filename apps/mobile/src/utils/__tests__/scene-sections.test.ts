import { createPhoto } from '../../../dev/testing/factories/photos';
import { findSceneName } from '../scene-names';
import { layoutSceneItems, listSceneNames } from '../scene-sections';

function createScene(name: string, publishedPhotoCount = 1) {
  return { name, photoCount: 1, publishedPhotoCount };
}

it('starts a new row at each scene, and numbers tiles across scenes', () => {
  const photos = ['Kına', 'Portraits', 'Portraits'].map((scene) => createPhoto(1, { scene }));

  const actual = layoutSceneItems(photos, 390, 2).map((item) =>
    item.type === 'header' ? item.section.name : item.row.tiles.map(({ index }) => index),
  );

  expect(actual).toEqual(['Kına', [0], 'Portraits', [1, 2]]);
});

it('omits a scene that has only unpublished photos', () => {
  expect(listSceneNames([createPhoto(1)], [createScene('Party', 0)])).toEqual([]);
});

it.each([
  ['KINA', 'Kına'],
  ['İLK DANS', 'ilk dans'],
  [' PORTRAITS ', 'Portraits'],
  ['Party', undefined],
])('matches the typed name "%s" to %s', (typedName, expected) => {
  const scenes = ['Kına', 'ilk dans', 'Portraits'].map((name) => createScene(name));

  expect(findSceneName(scenes, typedName)).toBe(expected);
});
