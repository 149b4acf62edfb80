import { threadCategoryValues, type ThreadCategory } from '@duvak/api-types';
import { colors, radii, spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../form/Field';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CATEGORY_TILES } from './categories';

interface CategoryPickerProps {
  value: ThreadCategory | undefined;
  onChange: (category: ThreadCategory) => void;
  error?: string;
}

export function CategoryPicker({ value, onChange, error }: CategoryPickerProps) {
  const { t } = useTranslation();
  const label = t('messages.request.category');
  return (
    <Field error={error} label={label}>
      <View aria-label={label} role="radiogroup" style={styles.grid}>
        {threadCategoryValues.map((category) => (
          <Touchable
            aria-checked={category === value}
            key={category}
            onPress={() => onChange(category)}
            role="radio"
            style={[styles.option, category === value && styles.selected]}
          >
            <IconTile {...CATEGORY_TILES[category]} />
            <Text
              color={category === value ? 'textInverse' : 'text'}
              style={styles.label}
              variant="label"
            >
              {t(`messages.categories.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
});
