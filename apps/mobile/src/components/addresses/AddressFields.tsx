import { spacing } from '@duvak/theme';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maskPostalCode, type AddressValues } from '../../utils/address-form';
import { FormPhoneField } from '../form/FormPhoneField';
import { FormTextField } from '../form/FormTextField';

type TextFieldName = Exclude<keyof AddressValues, 'isDefault'>;

export function AddressFields({ form }: { form: UseFormReturn<AddressValues> }) {
  const { t } = useTranslation();

  function getFieldProps(name: TextFieldName, nextName?: TextFieldName) {
    return {
      control: form.control,
      name,
      label: t(`addresses.form.${name}`),
      autoCapitalize: 'words',
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName && (() => form.setFocus(nextName)),
    } as const;
  }

  return (
    <>
      <FormTextField {...getFieldProps('recipient', 'phone')} autoComplete="name" />
      <FormPhoneField {...getFieldProps('phone', 'line')} autoComplete="tel" />
      <FormTextField
        {...getFieldProps('line', 'district')}
        autoComplete="street-address"
        multiline
        placeholder={t('addresses.form.linePlaceholder')}
        style={styles.line}
        submitBehavior="submit"
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormTextField {...getFieldProps('district', 'city')} textContentType="addressCity" />
        </View>
        <View style={styles.column}>
          <FormTextField {...getFieldProps('city', 'postalCode')} textContentType="addressState" />
        </View>
      </View>
      <FormTextField
        {...getFieldProps('postalCode')}
        autoComplete="postal-code"
        inputMode="numeric"
        maskText={maskPostalCode}
        placeholder={t('addresses.form.postalCodePlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 76 },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
