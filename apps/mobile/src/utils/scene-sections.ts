import type { Photo, PhotoSummary, Scene } from '@duvak/api-types';

import { layoutJustifiedRows, type JustifiedRow } from './justified-rows';
import { NO_SCENE } from './scene-names';

export type GridPhoto = PhotoSummary & Pick<Photo, 'scene'>;

export interface SceneSection<Item> {
  name: string;
  /** The index of the section's first photo in the whole list. */
  startIndex: number;
  photos: Item[];
}

export type GridItem<Item> = { key: string } & (
  { type: 'header'; section: SceneSection<Item> } | { type: 'row'; row: JustifiedRow<Item> }
);

/** Splits `photos`, which are in gallery order, wherever the scene changes. */
export function groupByScene<Item extends GridPhoto>(photos: readonly Item[]) {
  const sections: SceneSection<Item>[] = [];
  photos.forEach((photo, index) => {
    const name = photo.scene ?? NO_SCENE;
    const section = sections[sections.length - 1];
    if (section?.name === name) section.photos.push(photo);
    else sections.push({ name, startIndex: index, photos: [photo] });
  });
  return sections;
}

/** Returns the scenes of `photos`, then the other published `scenes`. Empty if none has a name. */
export function listSceneNames(photos: readonly GridPhoto[], scenes: readonly Scene[]) {
  const names = new Set(photos.map(({ scene }) => scene ?? NO_SCENE));
  for (const { name = NO_SCENE, publishedPhotoCount } of scenes) {
    if (publishedPhotoCount > 0) names.add(name);
  }
  return names.size === 1 && names.has(NO_SCENE) ? [] : [...names];
}

export function layoutRowItems<Item extends GridPhoto>(
  photos: readonly Item[],
  rowWidth: number,
  gap: number,
  firstIndex = 0,
): GridItem<Item>[] {
  return layoutJustifiedRows(photos, rowWidth, gap, firstIndex).map((row) => ({
    type: 'row',
    key: row.tiles[0]?.item.id ?? '',
    row,
  }));
}

/** Returns a header and then the rows of each scene, so no row spans two scenes. */
export function layoutSceneItems<Item extends GridPhoto>(
  photos: readonly Item[],
  rowWidth: number,
  gap: number,
) {
  return groupByScene(photos).flatMap((section): GridItem<Item>[] => [
    { type: 'header', key: `header:${section.photos[0]?.id}`, section },
    ...layoutRowItems(section.photos, rowWidth, gap, section.startIndex),
  ]);
}
