import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '../stores/toast-store';
import { showSubmitError } from '../utils/form-errors';

/**
 * Returns the submit handler of a form screen. When `save` resolves with a message, it is shown and
 * the screen closes. A rejection is shown, and the input is kept.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<string>,
) {
  const navigation = useNavigation();

  async function saveAndClose(output: Output) {
    try {
      showToast(await save(output));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  return () => void form.handleSubmit(saveAndClose)();
}
