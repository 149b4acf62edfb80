import { colors, sizes, spacing, textStyles } from '@duvak/theme';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '../Sheet';
import { controlStyles, Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  /** A plain `IconButton` at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  counter,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as typeof TextInput;

  return (
    <Field counter={counter} error={error} hint={hint} isLabelHidden={isLabelHidden} label={label}>
      <View
        style={[
          controlStyles.box,
          !!trailing && styles.boxWithTrailing,
          isFocused && controlStyles.focused,
          !!error && controlStyles.invalid,
          inputProps.readOnly && controlStyles.disabled,
        ]}
      >
        {Icon && <Icon color={colors.textMuted} size={18} />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: spacing.xs },
  // No lineHeight: it misaligns a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.text,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
  },
  multilineInput: {
    minHeight: 132,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: textStyles.input.lineHeight,
    textAlignVertical: 'top',
  },
});
