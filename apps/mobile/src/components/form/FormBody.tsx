import { spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Footer } from '../Footer';
import { ScrollContent } from '../ScrollContent';
import { DiscardGuard } from './DiscardGuard';

interface FormBodyProps {
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  submitLabel: string;
  /** Shown below the submit button. */
  note?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** The scrolling fields, the submit button and the discard guard of a form screen. */
export function FormBody({
  hasUnsavedInput,
  isSubmitting,
  submitLabel,
  note,
  onSubmit,
  children,
}: FormBodyProps) {
  return (
    <>
      <ScrollContent hasFooter>
        <View style={styles.fields}>{children}</View>
      </ScrollContent>
      <Footer note={note}>
        <Button isLoading={isSubmitting} label={submitLabel} needsConnection onPress={onSubmit} />
      </Footer>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} isSaving={isSubmitting} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
});
