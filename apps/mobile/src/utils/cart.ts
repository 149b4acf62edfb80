import type { Cart, CartLine, ImageSource, PhotoSummary } from '@duvak/api-types';

import { calculateTotal } from './money';

/** The image that a product is made from. */
export interface ChosenImage {
  source: ImageSource;
  photo: PhotoSummary;
}

/** Returns the fields of `CartLineInput` that identify `image`. */
export function getImageIds(image: ChosenImage | undefined) {
  if (!image) return {};
  return image.source === 'gallery' ? { photoId: image.photo.id } : { uploadId: image.photo.id };
}

/** Returns `cart` as the server will report it once it has stored `quantities`, by line id. */
export function applyQuantities(cart: Cart, quantities: Readonly<Record<string, number>>): Cart {
  const lines = cart.lines.map((line) => ({
    ...line,
    quantity: quantities[line.id] ?? line.quantity,
  }));
  return { lines, totalMinor: calculateTotal(lines.filter((line) => line.isAvailable)) };
}

export function countItems(lines: readonly CartLine[]) {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

export function hasUnavailableLine({ lines }: Cart) {
  return lines.some((line) => !line.isAvailable);
}

export function describeLine({ productName, optionLabel }: CartLine) {
  return `${productName}, ${optionLabel}`;
}
