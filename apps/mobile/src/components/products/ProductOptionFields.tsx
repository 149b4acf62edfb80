import { inputLimits } from '@duvak/api-types';
import { sizes, spacing } from '@duvak/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_OPTION, type ProductControl } from '../../utils/product-form';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

const { minItems, maxItems } = inputLimits.ProductInput.options;

export function ProductOptionFields({ control }: { control: ProductControl }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'options' });

  return (
    <View style={styles.options}>
      <SectionLabel>{t('products.options.title')}</SectionLabel>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id} style={styles.card}>
            <View style={styles.titleLine}>
              <Text style={styles.title} variant="bodyStrong">
                {t('products.options.number', { number })}
              </Text>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={t('products.options.moveUp', { number })}
                  onPress={() => move(index, index - 1)}
                  variant="plain"
                />
              )}
              {fields.length > minItems && (
                <IconButton
                  icon={Trash2}
                  label={t('products.options.remove', { number })}
                  onPress={() => remove(index)}
                  variant="plain"
                />
              )}
            </View>
            <FormTextField
              aria-label={t('products.options.labelOf', { number })}
              control={control}
              label={t('products.options.label')}
              name={`options.${index}.label`}
              placeholder={t('products.options.labelPlaceholder')}
            />
            <FormTextField
              aria-label={t('products.options.priceOf', { number })}
              control={control}
              inputMode="decimal"
              label={t('products.options.price')}
              name={`options.${index}.price`}
              placeholder={t('products.options.pricePlaceholder')}
            />
          </Card>
        );
      })}
      {fields.length < maxItems ? (
        <Button
          icon={Plus}
          label={t('products.options.add')}
          onPress={() => append(EMPTY_OPTION, { focusName: `options.${fields.length}.label` })}
          variant="secondary"
        />
      ) : (
        <Text color="textSecondary" isCentered variant="secondary">
          {t('products.options.limit', { max: maxItems })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  card: { padding: 14, paddingTop: spacing.xs },
  titleLine: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
