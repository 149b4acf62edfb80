import type { PhotoSummary } from '@duvak/api-types';
import { StyleSheet } from 'react-native';

import { getTileAspectRatio } from '../../utils/justified-rows';
import { PhotoImage } from '../PhotoImage';
import { Touchable, type TouchableProps } from '../Touchable';

/** A tappable thumbnail that fills one tile of a `JustifiedGrid`. */
export function PhotoTile({ photo, style, ...props }: TouchableProps & { photo: PhotoSummary }) {
  // `cover` only absorbs rounding. A sliver, whose tile has another shape, is shown whole.
  const hasTileShape = getTileAspectRatio(photo) === photo.width / photo.height;
  return (
    <Touchable style={[styles.fill, style]} {...props}>
      <PhotoImage
        contentFit={hasTileShape ? 'cover' : 'contain'}
        path={photo.thumbUrl}
        placeholderColor={photo.placeholder}
        style={styles.fill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
