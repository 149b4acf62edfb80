import type { PhotoSummary } from '@duvak/api-types';

/** Returns the picked photos after a tap on `photo`, or null if it would exceed `maxCount`. */
export function togglePickedPhoto(
  pickedPhotos: readonly PhotoSummary[],
  photo: PhotoSummary,
  maxCount: number,
) {
  if (maxCount === 1) return [photo];
  const otherPhotos = pickedPhotos.filter(({ id }) => id !== photo.id);
  if (otherPhotos.length < pickedPhotos.length) return otherPhotos;
  return pickedPhotos.length < maxCount ? [...pickedPhotos, photo] : null;
}
