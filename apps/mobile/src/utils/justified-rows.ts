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
const MAX_HEIGHT_FACTOR = 1.85;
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
 * Breaks `items` into rows of `rowWidth`, in order. A row that would be too high stays unfilled.
 * Appending items changes at most the last two rows, so a new page moves nothing above them.
 * Tiles are numbered from `firstIndex`.
 */
export function layoutJustifiedRows<Item extends Size>(
  items: readonly Item[],
  rowWidth: number,
  gap: number,
  firstIndex = 0,
): JustifiedRow<Item>[] {
  const targetHeight = Math.min(MAX_TARGET_HEIGHT, rowWidth / TARGET_ROW_ASPECT_RATIO);

  function getFilledHeight(row: Item[]) {
    const ratioSum = row.reduce((sum, item) => sum + getTileAspectRatio(item), 0);
    return (rowWidth - gap * (row.length - 1)) / ratioSum;
  }

  function getDeviation(row: Item[]) {
    return Math.abs(Math.log(getFilledHeight(row) / targetHeight));
  }

  function fillsWidth(row: Item[]) {
    return getFilledHeight(row) <= targetHeight * MAX_HEIGHT_FACTOR;
  }

  function hasTappableTiles(row: Item[]) {
    return getFilledHeight(row) * Math.min(1, ...row.map(getTileAspectRatio)) >= MIN_TILE_SIZE;
  }

  function improvesRow(row: Item[], item: Item) {
    const extended = [...row, item];
    return hasTappableTiles(extended) && getDeviation(extended) < getDeviation(row);
  }

  /** Moves as few items as possible down into an unfilled last row, so that it leaves no gap. */
  function balanceLastRows(rows: Item[][]) {
    const [previousRow, lastRow] = rows.slice(-2);
    if (!previousRow || !lastRow || fillsWidth(lastRow)) return rows;

    for (let keptCount = previousRow.length - 1; keptCount >= 0; keptCount--) {
      const balancedRows = [
        previousRow.slice(0, keptCount),
        [...previousRow.slice(keptCount), ...lastRow],
      ].filter((row) => row.length > 0);
      if (balancedRows.every((row) => fillsWidth(row) && hasTappableTiles(row))) {
        return [...rows.slice(0, -2), ...balancedRows];
      }
    }
    return rows;
  }

  const rows: Item[][] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (lastRow && improvesRow(lastRow, item)) lastRow.push(item);
    else rows.push([item]);
  }

  let nextIndex = firstIndex;
  return balanceLastRows(rows).map((row) => {
    const height = fillsWidth(row) ? getFilledHeight(row) : targetHeight * UNFILLED_HEIGHT_FACTOR;
    const tiles = row.map((item) => ({
      item,
      index: nextIndex++,
      width: height * getTileAspectRatio(item),
    }));
    return { height: Math.round(height), tiles };
  });
}
