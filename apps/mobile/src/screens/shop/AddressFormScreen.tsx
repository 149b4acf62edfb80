import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '../../components/addresses/AddressFields';
import { FormBody } from '../../components/form/FormBody';
import { StackHeader } from '../../components/Header';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAddresses, useSaveAddress } from '../../hooks/use-addresses';
import { useFormSubmit } from '../../hooks/use-form-submit';
import type { ScreenProps } from '../../navigation/stack';
import { addressSchema, getAddressValues } from '../../utils/address-form';

export function AddressFormScreen({ navigation, route }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const { address, isForCheckout } = route.params;
  const saveAddress = useSaveAddress(address?.id);
  const defaultAddress = useAddresses().data?.find(({ isDefault }) => isDefault);
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: getAddressValues(address),
  });
  const defaultField = useController({ control: form.control, name: 'isDefault' }).field;
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async (input) => {
    const { id: addressId } = await saveAddress.mutateAsync(input);
    if (isForCheckout && navigation.isFocused()) navigation.popTo('Checkout', { addressId });
    return t('addresses.saved');
  });

  return (
    <Screen header={<StackHeader title={t(address ? 'addresses.edit' : 'addresses.new')} />}>
      <FormBody
        hasUnsavedInput={isDirty}
        isSubmitting={isSubmitting}
        note={address && t('addresses.ordersUnchanged')}
        onSubmit={submitForm}
        submitLabel={t('addresses.form.save')}
      >
        <AddressFields form={form} />
        {defaultAddress && defaultAddress.id !== address?.id && (
          <RowGroup>
            <SwitchRow
              isOn={defaultField.value}
              onChange={defaultField.onChange}
              subtitle={t('addresses.form.defaultHint')}
              title={t('addresses.makeDefault')}
            />
          </RowGroup>
        )}
      </FormBody>
    </Screen>
  );
}
