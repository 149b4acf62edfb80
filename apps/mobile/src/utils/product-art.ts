import type { PhotoSummary } from '@duvak/api-types';

const DEFAULT_SIDE_RATIO = 3 / 2;
const MAX_SIDE_RATIO = 3;
const SIZE_PATTERN = /([1-9]\d*)\s*[×x]\s*([1-9]\d*)/i;
const PHOTOS_PER_PRODUCT = 2;

/**
 * Returns the width divided by the height of a print or canvas. The proportions are those of a size
 * in `optionLabel`, such as "30 × 45", and the orientation is that of `photo`.
 */
export function getPrintAspectRatio(photo: PhotoSummary | undefined, optionLabel = '') {
  const sides = SIZE_PATTERN.exec(optionLabel)?.slice(1).map(Number);
  const labelledRatio = sides ? Math.max(...sides) / Math.min(...sides) : DEFAULT_SIDE_RATIO;
  const sideRatio = Math.min(labelledRatio, MAX_SIDE_RATIO);
  return photo && photo.height > photo.width ? 1 / sideRatio : sideRatio;
}

/** Returns the photos for the product at `productIndex`, so that neighbouring products differ. */
export function selectProductPhotos(photos: readonly PhotoSummary[], productIndex: number) {
  const startIndex = (productIndex * PHOTOS_PER_PRODUCT) % Math.max(photos.length, 1);
  return [...photos.slice(startIndex), ...photos.slice(0, startIndex)].slice(0, PHOTOS_PER_PRODUCT);
}
