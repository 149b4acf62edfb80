import type { AlbumOption, AlbumOptionKind } from '@duvak/api-types';
import { colors, radii, sizes } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';

interface AlbumOptionSectionProps {
  kind: AlbumOptionKind;
  /** The options of `kind`. */
  options: AlbumOption[];
}

export function AlbumOptionSection({ kind, options }: AlbumOptionSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t(`content.options.${kind}.section`)}</SectionLabel>
      {!options.some((option) => option.active) && (
        <Banner icon={CircleAlert} message={t(`content.options.${kind}.none`)} tint="warning" />
      )}
      <RowGroup>
        {options.map((option) => (
          <Row
            icon={kind === 'model' ? BookHeart : undefined}
            key={option.id}
            leading={<View style={[styles.swatch, { backgroundColor: option.swatchHex }]} />}
            onPress={() => navigation.navigate('AlbumOptionEditor', { kind, option })}
            subtitle={option.swatchHex?.toUpperCase()}
            tint={option.active ? 'info' : 'neutral'}
            title={option.name}
            trailing={option.active ? null : <Badge label={t('content.options.inactive')} />}
          />
        ))}
        <Row
          icon={Plus}
          onPress={() => navigation.navigate('AlbumOptionEditor', { kind })}
          tint="accent"
          title={t(`content.options.${kind}.add`)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.chip,
  },
});
