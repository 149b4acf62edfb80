import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { countCharacters } from '../../utils/text';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a control to one string field of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  /** Shows the character count. Longer text is kept, and the schema reports it. */
  characterLimit?: number;
  /** Formats the text as it is typed. */
  maskText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  maskText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <TextField
      counter={characterLimit ? `${countCharacters(value)} / ${characterLimit}` : undefined}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => onChange(maskText ? maskText(text) : text)}
      ref={ref}
      value={value}
      {...props}
    />
  );
}
