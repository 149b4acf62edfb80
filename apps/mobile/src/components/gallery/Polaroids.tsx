import type { PhotoSummary } from '@duvak/api-types';
import { colors, shadows, spacing, tints } from '@duvak/theme';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../PhotoImage';

/** From back to front. */
const PRINTS = [
  { photoIndex: 1, tint: tints.accent, translateX: -48, translateY: 12, rotate: '-11deg' },
  { photoIndex: 2, tint: tints.warning, translateX: 48, translateY: 12, rotate: '11deg' },
  { photoIndex: 0, tint: tints.info, translateX: 0, translateY: 0, rotate: '0deg' },
];

/** Three fanned prints that show the first of `photos`, or are blank. */
export function Polaroids({ photos = [] }: { photos?: readonly PhotoSummary[] }) {
  return (
    <View aria-hidden style={styles.fan}>
      {PRINTS.map(({ photoIndex, tint, translateX, translateY, rotate }) => {
        const photo = photos[photoIndex];
        return (
          <View
            key={photoIndex}
            style={[styles.print, { transform: [{ translateX }, { translateY }, { rotate }] }]}
          >
            {photo ? (
              <PhotoImage path={photo.thumbUrl} style={styles.picture} />
            ) : (
              <View style={[styles.picture, { backgroundColor: tint.background }]}>
                {photoIndex === 0 && <Camera color={tint.foreground} size={28} strokeWidth={1.5} />}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 220, height: 146, alignItems: 'center', marginBottom: spacing.lg },
  print: {
    position: 'absolute',
    width: 98,
    height: 124,
    padding: 6,
    paddingBottom: spacing.gutter,
    borderRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
