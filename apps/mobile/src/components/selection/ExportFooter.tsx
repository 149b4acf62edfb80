import type { Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShareSelectionCsv } from '../../hooks/use-selection-export';
import { useServices } from '../../stores/app-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { Button } from '../Button';
import { Footer } from '../Footer';

export function ExportFooter({ couple, line }: { couple: Couple; line: string }) {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useServices();
  const { shareCsv, isSharingCsv } = useShareSelectionCsv(couple);
  const shareProps = { isCompact: true, style: styles.share, variant: 'secondary' } as const;

  function copyLine() {
    clipboard.copyText(line).then(() => showToast(t('selectionExport.copied')), showErrorToast);
  }

  function shareLine() {
    shareSheet.shareText(line).catch(() => showToast(t('selectionExport.shareFailed'), 'error'));
  }

  return (
    <Footer>
      <Button icon={Copy} label={t('selectionExport.actions.copy')} onPress={copyLine} />
      <View style={styles.shares}>
        <Button
          {...shareProps}
          icon={Share}
          label={t('selectionExport.actions.share')}
          onPress={shareLine}
        />
        <Button
          {...shareProps}
          icon={FileSpreadsheet}
          isLoading={isSharingCsv}
          label={t('selectionExport.actions.shareCsv')}
          needsConnection
          onPress={shareCsv}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  shares: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  share: { flexGrow: 1 },
});
