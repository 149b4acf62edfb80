import fc from 'fast-check';

import { createPhotos } from '../../../dev/testing/factories/photos';
import { selectLinkPhotos } from '../deliveries';

it('gives every link a photo, and repeats one only when there are too few', () => {
  const counts = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(counts, counts, (photoCount, linkCount) => {
      const actual = selectLinkPhotos(createPhotos(photoCount), linkCount);

      expect(actual.filter(Boolean)).toHaveLength(linkCount);
      expect(new Set(actual).size).toBe(Math.min(photoCount, linkCount));
    }),
  );
});

it('selects no photo from an empty gallery', () => {
  expect(selectLinkPhotos([], 2)).toEqual([undefined, undefined]);
});
