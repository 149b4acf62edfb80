import { spacing } from '@duvak/theme';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthFrame } from '../../components/auth/AuthFrame';
import { BiometricsEmblem } from '../../components/auth/BiometricsEmblem';
import { useBiometryLabels } from '../../hooks/use-biometrics';
import { useAppScope } from '../../stores/app-scope';

/** Shows behind the system's prompt, which it opens at once. Any other outcome leads to Sign-in. */
export function UnlockScreen() {
  const { t } = useTranslation();
  const { name } = useBiometryLabels();
  const { sessionStore } = useAppScope();

  useEffect(() => {
    void sessionStore.getState().unlockSession();
  }, [sessionStore]);

  return (
    <AuthFrame
      message={t('biometrics.unlock.message', { name })}
      title={t('biometrics.unlock.title')}
    >
      <View style={styles.emblem}>
        <BiometricsEmblem />
      </View>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  emblem: { paddingVertical: spacing.xl },
});
