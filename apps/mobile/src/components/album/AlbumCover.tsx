import { colors } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COVER_TEXT_WIDTH, getCoverFontSize, getCoverTextColor } from '../../utils/album-cover';
import { Text } from '../Text';
import { AlbumBook } from './AlbumBook';

const MAX_LINE_COUNT = 6;

export interface AlbumCoverProps {
  /** #RRGGBB. Without it, the cover has a neutral colour. */
  swatchHex: string | undefined;
  text: string;
  /** The side of the square cover, in points. */
  size: number;
}

/** An album with `text` on its cover, legible on any colour and scaled to fit. */
export function AlbumCover({ swatchHex = colors.track, text, size }: AlbumCoverProps) {
  const { t } = useTranslation();
  const color = getCoverTextColor(swatchHex);
  const fontSize = getCoverFontSize(text, size);

  return (
    <View accessible aria-label={t('album.preview', { text })} role="img">
      <AlbumBook color={swatchHex} size={size}>
        <Text
          allowFontScaling={false}
          isCentered
          numberOfLines={MAX_LINE_COUNT}
          style={{ width: size * COVER_TEXT_WIDTH, color, fontSize, lineHeight: fontSize * 1.2 }}
          variant="section"
        >
          {text}
        </Text>
        <View
          style={{ width: size * 0.17, height: 1, marginTop: size * 0.04, backgroundColor: color }}
        />
      </AlbumBook>
    </View>
  );
}
