import type { PhotoSummary } from '@duvak/api-types';
import { colors, coverSwatches, shadows } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { getPrintAspectRatio } from '../../utils/product-art';
import { AlbumBook } from '../album/AlbumBook';
import { PhotoImage } from '../PhotoImage';
import { Veil } from '../Veil';

type Rendition = 'thumbUrl' | 'previewUrl';

interface DrawingProps {
  photos: readonly PhotoSummary[];
  rendition: Rendition;
  optionLabel?: string;
  /** The size of the backdrop, in points. */
  width: number;
  height: number;
}

/** From back to front. `offset` is a fraction of the backdrop's width. */
const PRINT_POSITIONS = [
  { photoIndex: 1, offset: -0.13, rotate: '-8deg' },
  { photoIndex: 0, offset: 0.1, rotate: '5deg' },
];

function fitRectangle(aspectRatio: number, maxWidth: number, maxHeight: number) {
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Fills its parent with `photo`, or with the veil. */
function Picture({ photo, rendition }: { photo: PhotoSummary | undefined; rendition: Rendition }) {
  return (
    <View style={styles.picture}>
      {photo ? (
        <PhotoImage
          path={photo[rendition]}
          placeholderColor={photo.placeholder}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Veil />
      )}
    </View>
  );
}

export function CanvasDrawing({ photos, rendition, optionLabel, width, height }: DrawingProps) {
  const [photo] = photos;
  const size = fitRectangle(getPrintAspectRatio(photo, optionLabel), width * 0.74, height * 0.72);
  const depth = Math.round(height / 90);
  // The picture continues around the frame, so the edges are a shaded copy of it.
  return (
    <View style={size}>
      <View style={[size, styles.canvasEdge, { top: depth, left: depth }]}>
        <Picture photo={photo} rendition={rendition} />
        <View style={styles.edgeShade} />
      </View>
      <Picture photo={photo} rendition={rendition} />
    </View>
  );
}

export function PrintsDrawing({ photos, rendition, optionLabel, width, height }: DrawingProps) {
  return PRINT_POSITIONS.map(({ photoIndex, offset, rotate }) => {
    const photo = photos[photoIndex] ?? photos[0];
    const size = fitRectangle(getPrintAspectRatio(photo, optionLabel), width * 0.62, height * 0.68);
    const transform = [{ translateX: offset * width }, { rotate }];
    return (
      <View key={photoIndex} style={[size, styles.print, { padding: height * 0.03, transform }]}>
        <Picture photo={photo} rendition={rendition} />
      </View>
    );
  });
}

export function AlbumDrawing({ photos, width, height }: DrawingProps) {
  const size = Math.min(width, height) * 0.7;
  return (
    <AlbumBook color={coverSwatches.blush} size={size}>
      <View style={{ width: size * 0.48, height: size * 0.48 }}>
        <Picture photo={photos[0]} rendition="thumbUrl" />
      </View>
    </AlbumBook>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  canvasEdge: { position: 'absolute', boxShadow: shadows.object },
  edgeShade: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  print: { position: 'absolute', backgroundColor: colors.surface, boxShadow: shadows.object },
});
