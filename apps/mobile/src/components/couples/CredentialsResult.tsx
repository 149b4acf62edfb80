import type { CoupleWithCredentials } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResetCredentials } from '../../hooks/use-couples';
import { useExternalLinks } from '../../hooks/use-external-links';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { CredentialsCard } from './CredentialsCard';

interface CredentialsResultProps {
  /** Keep it in component state only: it holds the plain password. */
  result: CoupleWithCredentials;
  /** Receives the result of Resend, whose password replaces the shown one. */
  onResend: (result: CoupleWithCredentials) => void;
}

/** Shows newly issued sign-in details, whether the SMS was sent, and other ways to send them. */
export function CredentialsResult({ result, onResend }: CredentialsResultProps) {
  const { t } = useTranslation();
  const openExternal = useExternalLinks();
  const { username, messageText, deliveryStatus } = result.credentials;

  return (
    <>
      {deliveryStatus === 'sent' ? (
        <RowGroup>
          <Row
            icon={CircleCheck}
            subtitle={t('couples.credentials.sentMessage')}
            tint="success"
            title={t('couples.credentials.sent')}
          />
        </RowGroup>
      ) : (
        <NotSentCard onResend={onResend} result={result} />
      )}
      <CredentialsCard credentials={result.credentials} />
      <SectionLabel>{t('couples.credentials.sendFromPhone')}</SectionLabel>
      <RowGroup>
        <Row
          icon={MessageCircle}
          onPress={() => openExternal((links) => links.composeWhatsApp(username, messageText))}
          tint="success"
          title={t('couples.credentials.whatsApp')}
        />
        <Row
          icon={MessageSquareText}
          onPress={() => openExternal((links) => links.composeSms(username, messageText))}
          title={t('couples.credentials.sms')}
        />
      </RowGroup>
    </>
  );
}

function NotSentCard({ result, onResend }: CredentialsResultProps) {
  const { t } = useTranslation();
  const resetCredentials = useResetCredentials(result.couple.id);

  function showResult(nextResult: CoupleWithCredentials) {
    if (nextResult.credentials.deliveryStatus === 'failed') {
      showToast(t('couples.credentials.stillNotSent'), 'warning');
    }
    onResend(nextResult);
  }

  return (
    <Card style={styles.notSentCard}>
      <Row
        icon={MessageSquareX}
        subtitle={t('couples.credentials.notSentMessage')}
        tint="error"
        title={t('couples.credentials.notSent')}
      />
      <Button
        icon={RotateCw}
        isCompact
        isLoading={resetCredentials.isPending}
        label={t('couples.credentials.resend')}
        needsConnection
        onPress={() =>
          resetCredentials.mutate(undefined, { onSuccess: showResult, onError: showErrorToast })
        }
        variant="secondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notSentCard: { gap: spacing.xs, paddingTop: spacing.xs },
});
