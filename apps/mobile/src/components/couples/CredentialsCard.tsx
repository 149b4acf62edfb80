import type { Credentials } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../stores/app-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { formatPhone } from '../../utils/phone';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

export function CredentialsCard({ credentials }: { credentials: Credentials }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function copyMessage() {
    clipboard
      .copyText(credentials.messageText)
      .then(() => showToast(t('couples.credentials.copied')), showErrorToast);
  }

  return (
    <Card>
      <View style={styles.values}>
        <Value label={t('couples.form.phone')} text={formatPhone(credentials.username)} />
        <Value label={t('auth.password')} text={credentials.password} />
      </View>
      <View style={styles.copyLine}>
        <Text color="textSecondary" style={styles.note} variant="secondary">
          {t('couples.credentials.shownOnce')}
        </Text>
        <Button
          icon={Copy}
          isCompact
          label={t('couples.credentials.copy')}
          onPress={copyMessage}
          variant="secondary"
        />
      </View>
    </Card>
  );
}

function Value({ label, text }: { label: string; text: string }) {
  return (
    <View accessible style={styles.value}>
      <Text color="textSecondary" variant="secondary">
        {label}
      </Text>
      <Text selectable variant="heading">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  value: { flexGrow: 1 },
  copyLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flex: 1 },
});
