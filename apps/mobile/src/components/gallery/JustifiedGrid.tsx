import type { PhotoSummary } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layoutJustifiedRows, type JustifiedRow } from '../../utils/justified-rows';

/** How far beyond the viewport rows are mounted, so that thumbnails load before they appear. */
const DRAW_DISTANCE = 500;

type ListProps<Item> = Omit<FlashListProps<JustifiedRow<Item>>, 'data' | 'renderItem'>;

interface JustifiedGridProps<Item> extends ListProps<Item> {
  photos: readonly Item[];
  /** Fills one tile. Tiles are recycled, and all re-render when this function changes. */
  renderTile: (photo: Item, index: number) => ReactNode;
  ref?: RefObject<FlashListRef<JustifiedRow<Item>> | null>;
}

/** A list as wide as the window, in which each photo keeps its aspect ratio. */
export function JustifiedGrid<Item extends PhotoSummary>({
  photos,
  renderTile,
  ...listProps
}: JustifiedGridProps<Item>) {
  const { width } = useWindowDimensions();
  const rows = useMemo(() => layoutJustifiedRows(photos, width, spacing.photoGap), [photos, width]);

  const renderRow = useCallback(
    ({ item: row }: { item: JustifiedRow<Item> }) => (
      <View style={styles.row}>
        {row.tiles.map((tile, column) => (
          // Keyed by column, so that a recycled row reuses its views.
          <View key={column} style={{ width: tile.width, height: row.height }}>
            {renderTile(tile.item, tile.index)}
          </View>
        ))}
      </View>
    ),
    [renderTile],
  );

  return (
    <FlashList
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      {...listProps}
    />
  );
}

function getRowKey({ tiles }: JustifiedRow<PhotoSummary>) {
  return tiles[0]?.item.id ?? '';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.photoGap, paddingBottom: spacing.photoGap },
});
