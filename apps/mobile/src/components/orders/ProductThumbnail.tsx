import type { PhotoSummary, ProductKind } from '@duvak/api-types';
import { radii, tints } from '@duvak/theme';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Frame from 'lucide-react-native/icons/frame';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../PhotoImage';

const KIND_ICONS = { print: Images, canvas: Frame, album: BookHeart };
const SIZE = 56;

interface ProductThumbnailProps {
  kind: ProductKind;
  /** Without one, the icon of `kind` is shown. */
  image: PhotoSummary | undefined;
}

export function ProductThumbnail({ kind, image }: ProductThumbnailProps) {
  if (image) {
    return (
      <PhotoImage path={image.thumbUrl} placeholderColor={image.placeholder} style={styles.frame} />
    );
  }
  const Icon = KIND_ICONS[kind];
  return (
    <View style={[styles.frame, styles.tile]}>
      <Icon color={tints.info.foreground} size={24} strokeWidth={1.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: radii.chip },
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: tints.info.background },
});
