import { useImperativeHandle, type ReactNode, type Ref } from 'react';

interface BottomSheetModalProps {
  ref: Ref<unknown>;
  onDismiss: () => void;
  children: ReactNode;
}

/** Unlike the library's own mock, it calls `onDismiss`, so a closed sheet unmounts. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  useImperativeHandle(ref, () => ({ present: () => {}, dismiss: onDismiss }));
  return children;
}
