import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      icon={Lock}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          variant="plain"
        />
      }
      {...props}
    />
  );
}
