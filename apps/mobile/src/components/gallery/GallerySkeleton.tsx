import { sizes, spacing } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../Skeleton';

const PORTRAIT = 2 / 3;
const LANDSCAPE = 3 / 2;
const ROW_ASPECT_RATIOS = [
  [PORTRAIT, LANDSCAPE],
  [LANDSCAPE, LANDSCAPE],
  [PORTRAIT, PORTRAIT, PORTRAIT],
  [LANDSCAPE, PORTRAIT],
  [LANDSCAPE, LANDSCAPE],
];

/** `hasFilters` reserves the line of chips, so that the grid does not move when it has loaded. */
export function GallerySkeleton({ hasFilters }: { hasFilters?: boolean }) {
  return (
    <Skeleton style={styles.grid}>
      {hasFilters && (
        <View style={styles.filters}>
          <SkeletonBlock style={styles.allChip} />
          <SkeletonBlock style={styles.favouritesChip} />
        </View>
      )}
      {ROW_ASPECT_RATIOS.map((aspectRatios, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {aspectRatios.map((aspectRatio, column) => (
            <SkeletonBlock key={column} style={[styles.tile, { aspectRatio, flex: aspectRatio }]} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.photoGap, overflow: 'hidden' },
  filters: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm - spacing.photoGap,
    paddingHorizontal: spacing.gutter,
  },
  allChip: { width: 46, height: sizes.chip },
  favouritesChip: { width: 112, height: sizes.chip },
  row: { flexDirection: 'row', gap: spacing.photoGap },
  tile: { borderRadius: 0 },
});
