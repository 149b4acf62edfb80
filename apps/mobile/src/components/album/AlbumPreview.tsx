import { gradients, radii } from '@duvak/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Gradient } from '../Gradient';
import { AlbumCover, type AlbumCoverProps } from './AlbumCover';

const MAX_COVER_SIZE = 216;
/** On a small phone this leaves space for the first field. */
const COVER_TO_WINDOW_HEIGHT_RATIO = 0.25;

/** The album on its backdrop, as wide as its parent. */
export function AlbumPreview(props: Omit<AlbumCoverProps, 'size'>) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_COVER_SIZE, height * COVER_TO_WINDOW_HEIGHT_RATIO);
  return (
    <View style={[styles.backdrop, { paddingVertical: size * 0.16 }]}>
      <Gradient stops={gradients.showcase} />
      <AlbumCover {...props} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
