import { colors, shadows, type GradientStop } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../Gradient';

const LIGHT = colors.surface;
const SHADE = colors.backgroundInverse;

/** Transparent in the centre, so that the cover text keeps its computed contrast. */
const SHEEN: GradientStop[] = [
  { offset: 0, color: LIGHT, opacity: 0.09 },
  { offset: 0.32, color: LIGHT, opacity: 0 },
  { offset: 0.7, color: SHADE, opacity: 0 },
  { offset: 1, color: SHADE, opacity: 0.09 },
];

/** From left to right. `width` is a fraction of the book's side. */
const SPINE_BANDS = [
  { width: 0.012, color: SHADE, opacity: 0.2 },
  { width: 0.012, color: SHADE, opacity: 0.1 },
  { width: 0.02, color: LIGHT, opacity: 0.06 },
  { width: 0.01, color: SHADE, opacity: 0.12 },
  { width: 0.012, color: SHADE, opacity: 0.26 },
  { width: 0.01, color: SHADE, opacity: 0.1 },
  { width: 0.01, color: LIGHT, opacity: 0.07 },
];

interface AlbumBookProps {
  /** #RRGGBB. */
  color: string;
  /** The side of the square cover, in points. */
  size: number;
  /** Centred on the front cover. */
  children: ReactNode;
}

/** A drawing of a closed album. */
export function AlbumBook({ color, size, children }: AlbumBookProps) {
  const pageOffset = size * 0.014;
  const board = {
    width: size,
    height: size,
    borderRadius: size * 0.012,
    borderTopRightRadius: size * 0.035,
    borderBottomRightRadius: size * 0.035,
    backgroundColor: color,
  };

  return (
    <View>
      <View style={[board, styles.backCover, { top: pageOffset * 1.6, left: pageOffset * 1.6 }]} />
      <View style={[board, styles.pages, { top: pageOffset, left: pageOffset }]} />
      <View style={[board, styles.frontCover]}>
        <Gradient stops={SHEEN} />
        {SPINE_BANDS.map(({ width, color: backgroundColor, opacity }, index) => (
          <View key={index} style={{ width: width * size, backgroundColor, opacity }} />
        ))}
        <View style={styles.face}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backCover: { position: 'absolute', boxShadow: shadows.object },
  pages: { position: 'absolute', backgroundColor: colors.sheet },
  frontCover: { flexDirection: 'row', overflow: 'hidden' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
