import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSelectionState,
  useSelectionSummary,
  useSubmitSelection,
} from '../../hooks/use-selection';
import { hasErrorCode } from '../../services/api-error';
import { useServices } from '../../stores/app-scope';
import { showErrorToast } from '../../stores/toast-store';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Footer } from '../Footer';

interface SubmitSelectionFooterProps {
  coupleId: string;
  /** True while some favourites are not on the screen yet. */
  isLoadingFavourites: boolean;
  /** Called if the server's selection is not the one that the couple confirmed. */
  onSelectionChanged: () => void;
}

export function SubmitSelectionFooter({
  coupleId,
  isLoadingFavourites,
  onSelectionChanged,
}: SubmitSelectionFooterProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { count, limit } = useSelectionSummary(coupleId);
  const favouriteIds = useSelectionState(coupleId, (state) => state.favouriteIds);
  const submission = useSubmitSelection(coupleId);
  const [isConfirming, setIsConfirming] = useState(false);
  // What the screen showed when the sheet covered it.
  const [reviewedIds, setReviewedIds] = useState(favouriteIds);

  function openConfirmation() {
    setReviewedIds(favouriteIds);
    setIsConfirming(true);
  }

  async function submitSelection() {
    try {
      await submission.mutateAsync(reviewedIds);
      haptics.playFeedback('success');
    } catch (error) {
      if (hasErrorCode(error, 'selection_changed')) onSelectionChanged();
      else showErrorToast(error);
    }
    setIsConfirming(false);
  }

  function getNote() {
    if (count === 0) return t('errors.selection_empty');
    if (isLoadingFavourites) return t('gallery.review.loading');
    if (count < limit) return t('gallery.review.remaining', { count: limit - count });
    return t('gallery.review.complete');
  }

  return (
    <Footer note={getNote()}>
      <Button
        isDisabled={count === 0 || isLoadingFavourites}
        label={t('gallery.review.send')}
        needsConnection
        onPress={openConfirmation}
      />
      <ConfirmSheet
        cancelLabel={t('gallery.confirm.cancel')}
        confirmLabel={t('gallery.confirm.action')}
        isLoading={submission.isPending}
        isOpen={isConfirming}
        message={t('gallery.confirm.message')}
        needsConnection
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void submitSelection()}
        title={t('gallery.confirm.title', { count: reviewedIds.size })}
      />
    </Footer>
  );
}
