import { createPhoto, createPhotos } from '../../../dev/testing/factories/photos';
import { getPrintAspectRatio, selectProductPhotos } from '../product-art';

const LANDSCAPE_PHOTO = createPhoto(1);
const PORTRAIT_PHOTO = createPhoto(3);

it.each([
  ['30 × 40', LANDSCAPE_PHOTO, 4 / 3],
  ['40x30 cm', PORTRAIT_PHOTO, 3 / 4],
  ['50 X 50', PORTRAIT_PHOTO, 1],
  ['Set of 25', LANDSCAPE_PHOTO, 3 / 2],
  ['2 x 100', LANDSCAPE_PHOTO, 3],
])('draws the option "%s" in the orientation of the photo', (label, photo, expectedRatio) => {
  expect(getPrintAspectRatio(photo, label)).toBeCloseTo(expectedRatio);
});

it('gives neighbouring products different photos, and wraps around', () => {
  const photos = createPhotos(3);

  const actualIds = [0, 1].map((index) => selectProductPhotos(photos, index).map(({ id }) => id));

  expect(actualIds).toEqual([
    ['photo-1', 'photo-2'],
    ['photo-3', 'photo-1'],
  ]);
});
