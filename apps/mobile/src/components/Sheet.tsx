import { colors, durations, radii, spacing } from '@duvak/theme';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durations.medium };

/** True inside a sheet, where text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  message?: string;
  children: ReactNode;
}

/**
 * A bottom sheet as high as its content. The content is rendered outside the screen, so it cannot
 * read the screen's contexts; pass it values and callbacks.
 */
export function Sheet(props: SheetProps) {
  // Stays true during the closing animation.
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);

  function handleDismiss() {
    setIsMounted(false);
    if (props.isOpen) props.onClose();
  }

  return isMounted && <PresentedSheet {...props} onDismiss={handleDismiss} />;
}

function PresentedSheet({
  isOpen,
  onClose,
  onDismiss,
  title,
  message,
  children,
}: SheetProps & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      accessibilityLabel={null}
      accessibilityRole={null}
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      onDismiss={onDismiss}
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          role="dialog"
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.titles}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityHint=""
      accessibilityLabel={t('common.actions.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's background and handle have English accessibility labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
});
