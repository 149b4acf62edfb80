import fc from 'fast-check';

import { getTileAspectRatio, layoutJustifiedRows } from '../justified-rows';

const GAP = 2;
const LANDSCAPE = { width: 6000, height: 4000 };
const PORTRAIT = { width: 4000, height: 6000 };
const PANORAMA = { width: 10000, height: 2000 };

const dimension = fc.integer({ min: 1, max: 12_000 });
const photoLists = fc.array(fc.record({ width: dimension, height: dimension }), { maxLength: 60 });
const rowWidths = fc.integer({ min: 320, max: 1400 });

function listTileCounts(photos: (typeof LANDSCAPE)[]) {
  return layoutJustifiedRows(photos, 390, GAP).map(({ tiles }) => tiles.length);
}

function getRowWidth({ tiles }: { tiles: { width: number }[] }) {
  return tiles.reduce((sum, tile) => sum + tile.width + GAP, -GAP);
}

it('puts two landscape photos, three portrait photos or one of each in a row', () => {
  const photos = [
    LANDSCAPE,
    LANDSCAPE,
    PORTRAIT,
    LANDSCAPE,
    PORTRAIT,
    PORTRAIT,
    PORTRAIT,
    LANDSCAPE,
  ];

  expect(listTileCounts(photos)).toEqual([2, 2, 3, 1]);
});

it('gives a panorama its own row', () => {
  expect(listTileCounts([LANDSCAPE, PANORAMA, LANDSCAPE])).toEqual([1, 1, 1]);
});

it('fills the last row with a single landscape photo', () => {
  expect(layoutJustifiedRows([LANDSCAPE], 390, GAP).map(getRowWidth)).toEqual([390]);
});

it('does not enlarge a single portrait photo to the width of the last row', () => {
  const [row] = layoutJustifiedRows([PORTRAIT], 390, GAP);

  expect(row?.height).toBeLessThan(200);
});

it('moves photos down so that a last portrait photo leaves no gap', () => {
  expect(listTileCounts([PORTRAIT, PORTRAIT, LANDSCAPE, PORTRAIT])).toEqual([2, 2]);
});

it('lists every photo once, in order, with its index', () => {
  fc.assert(
    fc.property(photoLists, rowWidths, (photos, rowWidth) => {
      const tiles = layoutJustifiedRows(photos, rowWidth, GAP).flatMap((row) => row.tiles);

      expect(tiles.map(({ index, item }) => [index, item])).toEqual([...photos.entries()]);
    }),
  );
});

it('keeps each row within the width, and each tile tappable and in the shape of its photo', () => {
  fc.assert(
    fc.property(photoLists, rowWidths, (photos, rowWidth) => {
      for (const row of layoutJustifiedRows(photos, rowWidth, GAP)) {
        expect(getRowWidth(row)).toBeLessThan(rowWidth + 0.01);
        for (const { item, width } of row.tiles) {
          expect(Math.min(width, row.height)).toBeGreaterThanOrEqual(44);
          expect(Math.abs(width / getTileAspectRatio(item) - row.height)).toBeLessThan(0.51);
        }
      }
    }),
  );
});

it('fills every row but the last with photos in camera formats', () => {
  const formats = [LANDSCAPE, PORTRAIT, { width: 1, height: 1 }, { width: 16, height: 9 }];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...formats)), rowWidths, (photos, rowWidth) => {
      for (const row of layoutJustifiedRows(photos, rowWidth, GAP).slice(0, -1)) {
        expect(getRowWidth(row)).toBeCloseTo(rowWidth);
      }
    }),
  );
});

it('changes at most the last two rows when a page is appended', () => {
  fc.assert(
    fc.property(photoLists, photoLists, rowWidths, (firstPage, secondPage, rowWidth) => {
      const expected = layoutJustifiedRows(firstPage, rowWidth, GAP).slice(0, -2);
      const actual = layoutJustifiedRows([...firstPage, ...secondPage], rowWidth, GAP);

      expect(actual.slice(0, expected.length)).toEqual(expected);
    }),
  );
});
