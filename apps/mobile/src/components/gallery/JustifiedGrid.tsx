import { spacing } from '@duvak/theme';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  layoutRowItems,
  layoutSceneItems,
  type GridItem,
  type GridPhoto,
  type SceneSection,
} from '../../utils/scene-sections';

/** How far beyond the viewport rows are mounted, so that thumbnails load before they appear. */
const DRAW_DISTANCE = 500;

type ListProps<Item> = Omit<FlashListProps<GridItem<Item>>, 'data' | 'renderItem'>;

interface JustifiedGridProps<Item> extends ListProps<Item> {
  photos: readonly Item[];
  /** Fills one tile. Tiles are recycled, and all re-render when this function changes. */
  renderTile: (photo: Item, index: number) => ReactNode;
  /** The list scrolls this photo's row to its middle. */
  centredPhotoId?: string;
  /** With it, each scene starts with a header and a new row. */
  renderSceneHeader?: (section: SceneSection<Item>) => ReactElement;
  /** The list scrolls this scene's header to its top as soon as `photos` includes the scene. */
  jumpSceneName?: string;
  /** Called after the jump, or when a drag cancels it. It must clear `jumpSceneName`. */
  onJumpEnd?: () => void;
}

/** A list as wide as the window, in which each photo keeps its aspect ratio. */
export function JustifiedGrid<Item extends GridPhoto>({
  photos,
  renderTile,
  centredPhotoId,
  renderSceneHeader,
  jumpSceneName,
  onJumpEnd,
  ...listProps
}: JustifiedGridProps<Item>) {
  const { width } = useWindowDimensions();
  const layoutItems = renderSceneHeader ? layoutSceneItems : layoutRowItems;
  const items = useMemo(
    () => layoutItems(photos, width, spacing.photoGap),
    [layoutItems, photos, width],
  );
  const listRef = useRef<FlashListRef<GridItem<Item>>>(null);
  useScrollToTop(listRef);

  const centredRowIndex = useMemo(
    () =>
      items.findIndex(
        (item) =>
          item.type === 'row' && item.row.tiles.some((tile) => tile.item.id === centredPhotoId),
      ),
    [items, centredPhotoId],
  );
  useEffect(() => {
    if (centredRowIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: centredRowIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }, [centredRowIndex]);

  useEffect(() => {
    const index = items.findIndex(
      (item) => item.type === 'header' && item.section.name === jumpSceneName,
    );
    if (index === -1) return;
    void listRef.current?.scrollToIndex({ index, animated: false });
    onJumpEnd?.();
  }, [items, jumpSceneName, onJumpEnd]);

  const renderItem = useCallback(
    ({ item }: { item: GridItem<Item> }) => {
      if (item.type === 'header') return renderSceneHeader?.(item.section) ?? null;
      return (
        <View style={styles.row}>
          {item.row.tiles.map((tile, column) => (
            // Keyed by column, so that a recycled row reuses its views.
            <View key={column} style={{ width: tile.width, height: item.row.height }}>
              {renderTile(tile.item, tile.index)}
            </View>
          ))}
        </View>
      );
    },
    [renderSceneHeader, renderTile],
  );

  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      onScrollBeginDrag={onJumpEnd}
      ref={listRef}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

function getItemType({ type }: GridItem<GridPhoto>) {
  return type;
}

function getItemKey({ key }: GridItem<GridPhoto>) {
  return key;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.photoGap, paddingBottom: spacing.photoGap },
});
