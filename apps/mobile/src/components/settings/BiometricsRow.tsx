import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useBiometryLabels, useSetBiometricsEnabled } from '../../hooks/use-biometrics';
import { useAppScope } from '../../stores/app-scope';
import { SwitchRow } from '../SwitchRow';

export function BiometricsRow() {
  const { t } = useTranslation();
  const { biometryType, isBiometricsEnabled, refreshBiometryType } = useStore(
    useAppScope().sessionStore,
  );
  const { icon, title } = useBiometryLabels();
  const setEnabled = useSetBiometricsEnabled();
  // It can be turned off also after the phone's biometrics were removed.
  const isUnavailable = biometryType === null && !isBiometricsEnabled;

  // The user may have enrolled in Settings, before this row mounted or while it shows.
  useEffect(() => {
    void refreshBiometryType();
    const subscription = AppState.addEventListener('change', () => void refreshBiometryType());
    return () => subscription.remove();
  }, [refreshBiometryType]);

  return (
    <SwitchRow
      icon={icon}
      isDisabled={isUnavailable || setEnabled.isPending}
      isOn={isBiometricsEnabled}
      onChange={setEnabled.mutate}
      subtitle={t(isUnavailable ? 'biometrics.setting.unavailable' : 'biometrics.setting.hint')}
      title={title}
    />
  );
}
