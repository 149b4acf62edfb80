import type { OrderLine } from '@duvak/api-types';
import { colors, radii, sizes, spacing, tints } from '@duvak/theme';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../Banner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The filename of a line's image, which opens it, or the reason that there is no image. */
export function LineFile({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filename, fullUrl, image, imageSource } = line;

  if (!filename || !fullUrl || !image || !imageSource) {
    const message = t(filename ? 'orders.staff.imageDeleted' : 'orders.staff.noImage');
    return <Banner icon={ImageOff} message={message} tint="neutral" title={filename} />;
  }
  return (
    <Touchable
      accessibilityHint={t(`orders.staff.imageSources.${imageSource}`)}
      aria-label={t('orders.staff.openImage', { filename })}
      onPress={() => navigation.navigate('OrderImage', { image: { ...image, filename, fullUrl } })}
      style={styles.file}
    >
      <View style={styles.text}>
        <Text color="primary" variant="label">
          {filename}
        </Text>
        <Text color="textSecondary" variant="secondary">
          {t(`orders.staff.imageSources.${imageSource}`)}
        </Text>
      </View>
      <Maximize2 color={colors.primary} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  file: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: tints.info.background,
  },
  text: { flex: 1 },
});
