import type { AlbumOption } from '@duvak/api-types';
import { colors, radii, sizes, spacing } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCoverTextColor } from '../../utils/album-cover';
import { Field } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface OptionFieldProps {
  options: AlbumOption[];
  selectedOption: AlbumOption | undefined;
  error: string | undefined;
  onSelect: (optionId: string) => void;
}

export function ModelField({ options, selectedOption, error, onSelect }: OptionFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectModel(optionId: string) {
    setIsOpen(false);
    onSelect(optionId);
  }

  return (
    <>
      <SelectField
        error={error}
        hint={selectedOption?.active === false ? t('album.deactivatedHint') : undefined}
        label={t('album.model')}
        onPress={() => setIsOpen(true)}
        placeholder={t('album.chooseModel')}
        valueText={selectedOption?.name}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('album.chooseModel')}>
        <RowGroup>
          {options.map(({ id, name, active }) => (
            <OptionRow
              isSelected={id === selectedOption?.id}
              key={id}
              onSelect={() => selectModel(id)}
              subtitle={active ? undefined : t('album.deactivated')}
              title={name}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

export function CoverColorField({ options, selectedOption, error, onSelect }: OptionFieldProps) {
  const { t } = useTranslation();
  const label = t('album.coverColor');
  return (
    <Field
      error={error}
      hint={selectedOption?.active === false ? t('album.deactivatedHint') : undefined}
      label={selectedOption ? `${label} · ${selectedOption.name}` : label}
    >
      <View aria-label={label} role="radiogroup" style={styles.swatches}>
        {options.map(({ id, name, swatchHex = colors.track }) => {
          const isSelected = id === selectedOption?.id;
          return (
            <Touchable
              aria-checked={isSelected}
              aria-label={name}
              key={id}
              onPress={() => onSelect(id)}
              role="radio"
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: swatchHex }]}>
                {isSelected && <Check color={getCoverTextColor(swatchHex)} size={18} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.scrim,
    borderRadius: radii.pill,
  },
});
