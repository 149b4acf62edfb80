import type { Thread } from '@duvak/api-types';
import { colors, radii, sizes, spacing, textStyles } from '@duvak/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsOffline } from '../../hooks/use-connection';
import { useAttachments, useOutbox } from '../../hooks/use-outbox';
import { getLimitError, MAX_TEXT_LENGTH } from '../../utils/message-input';
import { countCharacters } from '../../utils/text';
import { Footer } from '../Footer';
import { controlStyles, Field } from '../form/Field';
import { IconButton } from '../IconButton';
import { AttachmentStrip } from './AttachmentStrip';

/** The counter shows from this length. */
const COUNTER_THRESHOLD = 0.8 * MAX_TEXT_LENGTH;

export function Composer({ thread, onSend }: { thread: Thread; onSend: () => void }) {
  const { t } = useTranslation();
  const { id: threadId, coupleId } = thread;
  const isOffline = useIsOffline();
  const text = useOutbox(({ drafts }) => drafts[threadId]?.text ?? '');
  const updateDraft = useOutbox((state) => state.updateDraft);
  const sendDraft = useOutbox((state) => state.sendDraft);
  const { photoIds, setPhotoIds, openPicker } = useAttachments(coupleId, threadId);
  const length = countCharacters(text);
  const limitError = getLimitError(text, photoIds);
  const label = t('messages.composer.label');

  function getHint() {
    if (isOffline) return t('messages.composer.offline');
    if (length >= COUNTER_THRESHOLD) return `${length} / ${MAX_TEXT_LENGTH}`;
    if (length === 0 && photoIds.length > 0) return t('messages.composer.needsText');
    return thread.status === 'closed' ? t('messages.composer.closed') : undefined;
  }

  function sendReply() {
    sendDraft(threadId);
    onSend();
  }

  return (
    <Footer>
      {photoIds.length > 0 && (
        <AttachmentStrip
          coupleId={coupleId}
          onChange={setPhotoIds}
          photoIds={photoIds}
          tileSize={60}
        />
      )}
      <Field error={limitError} hint={getHint()} isLabelHidden label={label}>
        <View style={styles.row}>
          <IconButton
            icon={ImagePlus}
            label={t('messages.photos.add')}
            onPress={openPicker}
            variant="secondary"
          />
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={1.6}
            multiline
            onChangeText={(nextText) => updateDraft(threadId, { text: nextText })}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            style={[styles.input, !!limitError && controlStyles.invalid]}
            value={text}
          />
          <IconButton
            icon={ArrowUp}
            isDisabled={isOffline || length === 0 || !!limitError}
            label={t('messages.composer.send')}
            onPress={sendReply}
            variant="primary"
          />
        </View>
      </Field>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // A multiline input grows with its text up to `maxHeight`, and then scrolls.
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    color: colors.text,
  },
});
