import type { Couple, Stage } from '@duvak/api-types';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSongs } from '../../hooks/use-songs';
import { useChangeStage } from '../../hooks/use-stage-change';
import { hasErrorCode } from '../../services/api-error';
import { showErrorToast, showToast } from '../../stores/toast-store';
import {
  planStageChange,
  shouldOfferCredentials,
  type StageChange,
} from '../../utils/stage-change';
import { formatPartnerNames } from '../../utils/text';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';
import { CredentialsSheets } from './CredentialsSheets';
import { StagePicker } from './StagePicker';

/** Every change is confirmed, because every change notifies the couple. */
export function ChangeStageButton({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const songCount = useSongs(couple.id).data?.items.length;
  const changeStage = useChangeStage(couple.id);
  const [change, setChange] = useState<StageChange>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const direction = change?.isRollback ? 'backward' : 'forward';

  function pickStage(stage: Stage) {
    setChange(planStageChange(couple.stage, stage, songCount));
    setIsPickerOpen(false);
    setIsConfirming(true);
  }

  function confirmChange({ stage, isRollback }: StageChange) {
    changeStage.mutate(
      { stage, isRollbackConfirmed: isRollback },
      {
        onSuccess: (changedCouple) => {
          setIsConfirming(false);
          setIsOfferOpen(shouldOfferCredentials(changedCouple));
          showToast(t('couples.stage.changed', { stage: t(`common.stages.${stage}`) }));
        },
        onError: (error) => {
          showErrorToast(error);
          // Another phone has moved the couple past `stage`.
          if (hasErrorCode(error, 'rollback_not_confirmed')) {
            setChange({ stage, isRollback: true, locksEmptySongs: false });
          }
        },
      },
    );
  }

  return (
    <>
      <Button
        isCompact
        label={t('couples.stage.change')}
        onPress={() => setIsPickerOpen(true)}
        variant="secondary"
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('couples.stage.pickerTitle')}
      >
        <StagePicker couple={couple} onPick={pickStage} />
      </Sheet>
      {change && (
        <ConfirmSheet
          confirmLabel={t(`couples.stage.${direction}.confirm`)}
          isDestructive={change.isRollback}
          isLoading={changeStage.isPending}
          isOpen={isConfirming}
          message={t(`couples.stage.${direction}.message`, {
            names: formatPartnerNames(couple.partnerNames),
          })}
          needsConnection
          onClose={() => setIsConfirming(false)}
          onConfirm={() => confirmChange(change)}
          title={t(`couples.stage.${direction}.title`, {
            stage: t(`common.stages.${change.stage}`),
          })}
        >
          {change.locksEmptySongs && (
            <Banner
              icon={Music}
              message={t('couples.stage.noSongs.message')}
              tint="warning"
              title={t('couples.stage.noSongs.title')}
            />
          )}
        </ConfirmSheet>
      )}
      <CredentialsSheets
        couple={couple}
        isOpen={isOfferOpen}
        onClose={() => setIsOfferOpen(false)}
        reason="offer"
      />
    </>
  );
}
