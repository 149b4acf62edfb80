import Phone from 'lucide-react-native/icons/phone';
import type { FieldValues } from 'react-hook-form';

import { maskPhoneInput } from '../../utils/phone';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon={Phone}
      inputMode="tel"
      maskText={maskPhoneInput}
      placeholder="05__ ___ __ __"
      {...props}
    />
  );
}
