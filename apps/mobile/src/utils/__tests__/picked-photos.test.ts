import { createPhoto } from '../../../dev/testing/factories/photos';
import { togglePickedPhoto } from '../picked-photos';

const FIRST = createPhoto(1);
const SECOND = createPhoto(2);

it('replaces the photo of a single choice', () => {
  expect(togglePickedPhoto([FIRST], SECOND, 1)).toEqual([SECOND]);
});

it('keeps the order of picking', () => {
  expect(togglePickedPhoto([SECOND], FIRST, 2)).toEqual([SECOND, FIRST]);
});

it('removes a picked photo at the limit', () => {
  expect(togglePickedPhoto([FIRST, SECOND], FIRST, 2)).toEqual([SECOND]);
});

it('refuses a photo beyond the limit', () => {
  expect(togglePickedPhoto([FIRST, SECOND], createPhoto(3), 2)).toBeNull();
});
