import type { AlbumDesign } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAcceptAlbumDesign, useReopenAlbumDesign } from '../../hooks/use-album-management';
import type { Refetchable } from '../../hooks/use-pull-to-refresh';
import { hasErrorCode } from '../../services/api-error';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { AlbumDesignSummary } from '../album/AlbumDesignSummary';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { Footer } from '../Footer';
import { ScrollContent } from '../ScrollContent';

interface DesignReviewProps {
  coupleId: string;
  design: AlbumDesign;
  query: Refetchable;
}

export function DesignReview({ coupleId, design, query }: DesignReviewProps) {
  const { t } = useTranslation();
  const acceptDesign = useAcceptAlbumDesign(coupleId);
  const reopenDesign = useReopenAlbumDesign(coupleId);
  const [isConfirmingReopen, setIsConfirmingReopen] = useState(false);
  const { status } = design;
  const hasChanged = hasErrorCode(acceptDesign.error, 'album_design_changed');

  function acceptShownVersion() {
    acceptDesign.mutate(design.version, {
      onSuccess: () => showToast(t('couples.design.accepted')),
      onError: (error) => {
        if (!hasErrorCode(error, 'album_design_changed')) showErrorToast(error);
      },
    });
  }

  return (
    <>
      <ScrollContent hasFooter refreshQueries={[query]}>
        {hasChanged && status === 'submitted' && (
          <Banner icon={RefreshCw} message={t('errors.album_design_changed')} tint="error" />
        )}
        <AlbumDesignSummary design={design} />
      </ScrollContent>
      <Footer note={t(`couples.design.notes.${status}`)}>
        <View style={styles.actions}>
          {status !== 'draft' && (
            <Button
              label={t('couples.design.reopen.action')}
              onPress={() => setIsConfirmingReopen(true)}
              style={styles.action}
              variant="secondary"
            />
          )}
          {status !== 'accepted' && (
            <Button
              isDisabled={status === 'draft'}
              isLoading={acceptDesign.isPending}
              label={t('couples.design.accept')}
              needsConnection
              onPress={acceptShownVersion}
              style={styles.action}
            />
          )}
        </View>
      </Footer>
      <ConfirmRequestSheet
        confirmLabel={t('couples.design.reopen.confirm')}
        isOpen={isConfirmingReopen}
        message={t('couples.design.reopen.message')}
        onClose={() => setIsConfirmingReopen(false)}
        sendRequest={reopenDesign.mutateAsync}
        successMessage={t('couples.design.reopen.done')}
        title={t('couples.design.reopen.title')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
