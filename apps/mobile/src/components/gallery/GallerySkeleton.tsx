import { spacing } from '@duvak/theme';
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

export function GallerySkeleton() {
  return (
    <Skeleton style={styles.grid}>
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
  row: { flexDirection: 'row', gap: spacing.photoGap },
  tile: { borderRadius: 0 },
});
