import type { PhotoSummary } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layoutJustifiedRows, type JustifiedRow } from '../../utils/justified-rows';

/** How far beyond the viewport rows are mounted, so that thumbnails load before they appear. */
const DRAW_DISTANCE = 500;

type ListProps<Item> = Omit<FlashListProps<JustifiedRow<Item>>, 'data' | 'renderItem'>;

interface JustifiedGridProps<Item> extends ListProps<Item> {
  photos: readonly Item[];
  /** Fills one tile. Tiles are recycled, and all re-render when this function changes. */
  renderTile: (photo: Item, index: number) => ReactNode;
  /** The list scrolls this photo's row to its middle. */
  centredPhotoId?: string;
}

/** A list as wide as the window, in which each photo keeps its aspect ratio. */
export function JustifiedGrid<Item extends PhotoSummary>({
  photos,
  renderTile,
  centredPhotoId,
  ...listProps
}: JustifiedGridProps<Item>) {
  const { width } = useWindowDimensions();
  const rows = useMemo(() => layoutJustifiedRows(photos, width, spacing.photoGap), [photos, width]);
  const listRef = useRef<FlashListRef<JustifiedRow<Item>>>(null);
  useScrollToTop(listRef);

  const centredRowIndex = useMemo(
    () => rows.findIndex(({ tiles }) => tiles.some(({ item }) => item.id === centredPhotoId)),
    [rows, centredPhotoId],
  );
  useEffect(() => {
    if (centredRowIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: centredRowIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }, [centredRowIndex]);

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
      ref={listRef}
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
