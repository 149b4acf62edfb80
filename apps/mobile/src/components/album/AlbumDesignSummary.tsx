import type { AlbumDesign } from '@duvak/api-types';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Palette from 'lucide-react-native/icons/palette';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { AlbumPreview } from './AlbumPreview';

/** A design, read-only. */
export function AlbumDesignSummary({ design }: { design: AlbumDesign }) {
  const { t } = useTranslation();
  const { model, coverColor, coverText } = design;
  return (
    <>
      <AlbumPreview swatchHex={coverColor.swatchHex} text={coverText} />
      <RowGroup>
        <Row icon={BookHeart} subtitle={t('album.model')} tint="accent" title={model.name} />
        <Row
          icon={Palette}
          subtitle={t('album.coverColor')}
          tint="warning"
          title={coverColor.name}
        />
        <Row icon={Type} subtitle={t('album.coverText')} title={coverText} />
      </RowGroup>
    </>
  );
}
