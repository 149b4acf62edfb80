import { useMutation } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PromptCancelledError } from '../services/token-storage';
import { useAppScope } from '../stores/app-scope';
import { showToast } from '../stores/toast-store';

const BIOMETRY_ICONS = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
  face: ScanFace,
  iris: ScanEye,
  unknown: FingerprintPattern,
};

/** Names the phone's biometrics: `title` stands alone, and `name` goes inside a sentence. */
export function useBiometryLabels() {
  const { t } = useTranslation();
  const type = useStore(useAppScope().sessionStore, (state) => state.biometryType ?? 'unknown');
  return {
    icon: BIOMETRY_ICONS[type],
    title: t(`biometrics.types.${type}.title`),
    name: t(`biometrics.types.${type}.name`),
  };
}

export function useUnlockSession() {
  const { sessionStore } = useAppScope();
  return useMutation({ mutationFn: () => sessionStore.getState().unlockSession() });
}

export function useSetBiometricsEnabled() {
  const { t } = useTranslation();
  const { sessionStore } = useAppScope();
  const { name, title } = useBiometryLabels();
  return useMutation({
    mutationFn: (isEnabled: boolean) => sessionStore.getState().setBiometricsEnabled(isEnabled),
    onSuccess: (_, isEnabled) =>
      showToast(t(isEnabled ? 'biometrics.enabled' : 'biometrics.disabled', { title })),
    onError: (error) => {
      if (error instanceof PromptCancelledError) return;
      showToast(t('biometrics.changeFailed', { name }), 'error');
    },
  });
}
