import type { PhotoSummary } from '@duvak/api-types';
import { colors, sizes } from '@duvak/theme';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PhotoImage } from '../PhotoImage';
import { Touchable } from '../Touchable';

const CELL_SIZE = sizes.touchTarget;

interface FilmstripProps {
  photos: readonly PhotoSummary[];
  index: number;
  onChangeIndex: (index: number) => void;
}

/** A line of thumbnails that keeps the current one in the middle. */
export function Filmstrip({ photos, index, onChangeIndex }: FilmstripProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<PhotoSummary>>(null);
  const [initialIndex] = useState(index);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: index * CELL_SIZE, animated: !isMotionReduced });
  }, [index, isMotionReduced]);

  return (
    // Unlike FlashList, FlatList takes exact offsets, so it opens at any index without measuring.
    <FlatList
      contentContainerStyle={{ paddingHorizontal: (width - CELL_SIZE) / 2 }}
      data={photos}
      getItemLayout={getCellLayout}
      horizontal
      initialNumToRender={6}
      initialScrollIndex={initialIndex}
      ref={listRef}
      renderItem={({ item: photo, index: cellIndex }) => (
        <Touchable
          aria-label={t('gallery.viewer.showPhoto', { number: cellIndex + 1 })}
          onPress={() => onChangeIndex(cellIndex)}
          style={[styles.cell, cellIndex === index ? styles.current : styles.other]}
        >
          <PhotoImage
            path={photo.thumbUrl}
            placeholderColor={photo.placeholder}
            style={styles.image}
          />
        </Touchable>
      )}
      showsHorizontalScrollIndicator={false}
      windowSize={3}
    />
  );
}

function getCellLayout(_: unknown, index: number) {
  return { index, length: CELL_SIZE, offset: index * CELL_SIZE };
}

const styles = StyleSheet.create({
  cell: { width: CELL_SIZE, height: CELL_SIZE, padding: 2, borderRadius: 8 },
  current: { backgroundColor: colors.surface },
  other: { opacity: 0.6 },
  image: { flex: 1, borderRadius: 6 },
});
