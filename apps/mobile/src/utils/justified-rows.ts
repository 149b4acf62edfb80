interface Size {
  width: number;
  height: number;
}

export interface JustifiedTile<Item> {
  item: Item;
  /** The index of `item` in the whole list. */
  index: number;
  width: number;
}

export interface JustifiedRow<Item> {
  height: number;
  tiles: JustifiedTile<Item>[];
}

/** On a phone this gives two landscape photos, three portrait photos, or one of each. */
const TARGET_ROW_ASPECT_RATIO = 2.45;
const MAX_TARGET_HEIGHT = 200;
/** Multiples of the target height. */
const MAX_HEIGHT_FACTOR = 1.7;
const UNFILLED_HEIGHT_FACTOR = 1.2;
/** A tile holds a 44-point button and leaves an area that opens the photo. */
const MIN_TILE_SIZE = 56;
const MIN_TILE_ASPECT_RATIO = 0.4;
const MAX_TILE_ASPECT_RATIO = 6;

/** Returns the aspect ratio of the item's tile, which differs from its own only for a sliver. */
export function getTileAspectRatio({ width, height }: Size) {
  return Math.min(MAX_TILE_ASPECT_RATIO, Math.max(MIN_TILE_ASPECT_RATIO, width / height));
}

/**
 * Breaks `items` into rows of `rowWidth`, in order. A row that would be too high, usually the last,
 * stays unfilled. Appending items changes no row but the last, so a new page moves nothing.
 * Tiles are numbered from `firstIndex`.
 */
export function layoutJustifiedRows<Item extends Size>(
  items: readonly Item[],
  rowWidth: number,
  gap: number,
  firstIndex = 0,
): JustifiedRow<Item>[] {
  const targetHeight = Math.min(MAX_TARGET_HEIGHT, rowWidth / TARGET_ROW_ASPECT_RATIO);
  const rows: JustifiedRow<Item>[] = [];
  let rowItems: Item[] = [];
  let startIndex = firstIndex;

  function getFilledHeight(candidates: Item[]) {
    const ratioSum = candidates.reduce((sum, item) => sum + getTileAspectRatio(item), 0);
    return (rowWidth - gap * (candidates.length - 1)) / ratioSum;
  }

  function getDeviation(candidates: Item[]) {
    return Math.abs(Math.log(getFilledHeight(candidates) / targetHeight));
  }

  function improvesRow(item: Item) {
    const extended = [...rowItems, item];
    const minSize = getFilledHeight(extended) * Math.min(1, ...extended.map(getTileAspectRatio));
    return minSize >= MIN_TILE_SIZE && getDeviation(extended) < getDeviation(rowItems);
  }

  function closeRow() {
    const filledHeight = getFilledHeight(rowItems);
    const isFilled = filledHeight <= targetHeight * MAX_HEIGHT_FACTOR;
    const height = isFilled ? filledHeight : targetHeight * UNFILLED_HEIGHT_FACTOR;
    const tiles = rowItems.map((item, offset) => ({
      item,
      index: startIndex + offset,
      width: height * getTileAspectRatio(item),
    }));
    rows.push({ height: Math.round(height), tiles });
    startIndex += rowItems.length;
    rowItems = [];
  }

  for (const item of items) {
    if (rowItems.length > 0 && !improvesRow(item)) closeRow();
    rowItems.push(item);
  }
  if (rowItems.length > 0) closeRow();
  return rows;
}
