import { spacing } from '@duvak/theme';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  toggleMarkdownFormat,
  type MarkdownFormat,
  type TextSelection,
} from '../../utils/markdown-formats';
import { Card } from '../Card';
import { Field, type FieldProps } from '../form/Field';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { MarkdownView } from '../guide/MarkdownView';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const MODES = ['write', 'preview'] as const;
const FORMAT_BUTTONS = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'bullets', icon: List },
  { format: 'quote', icon: Quote },
] as const;

interface MarkdownEditorProps extends Pick<FieldProps, 'label' | 'error'> {
  text: string;
  onChangeText: (text: string) => void;
}

export function MarkdownEditor({ text, onChangeText, ...fieldProps }: MarkdownEditorProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const selectionRef = useRef({ start: text.length, end: text.length });
  // Set only after a formatting button. A permanently controlled selection disturbs typing.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function applyFormat(format: MarkdownFormat) {
    const edit = toggleMarkdownFormat({ text, selection: selectionRef.current }, format);
    selectionRef.current = edit.selection;
    onChangeText(edit.text);
    setForcedSelection(edit.selection);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.editor}>
      <SegmentedControl
        getLabel={(value) => t(`content.editor.${value}`)}
        label={t('content.editor.mode')}
        onSelect={setMode}
        selectedValue={mode}
        values={MODES}
      />
      {mode === 'write' ? (
        <>
          <View style={styles.toolbar}>
            {FORMAT_BUTTONS.map(({ format, icon }) => (
              <IconButton
                icon={icon}
                key={format}
                label={t(`content.editor.formats.${format}`)}
                onPress={() => applyFormat(format)}
              />
            ))}
          </View>
          <TextField
            {...fieldProps}
            isLabelHidden
            multiline
            onChangeText={(nextText) => {
              setForcedSelection(undefined);
              onChangeText(nextText);
            }}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection;
              setForcedSelection(undefined);
            }}
            placeholder={t('content.editor.placeholder')}
            ref={inputRef}
            selection={forcedSelection}
            style={styles.input}
            value={text}
          />
        </>
      ) : (
        <Field {...fieldProps} isLabelHidden>
          <Card>
            {text.trim() ? (
              <MarkdownView markdown={text} />
            ) : (
              <Text color="textSecondary">{t('content.editor.emptyPreview')}</Text>
            )}
          </Card>
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  input: { minHeight: 300, maxHeight: 300 },
});
