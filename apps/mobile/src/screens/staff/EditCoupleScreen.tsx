import type { CoupleUpdateInput } from '@duvak/api-types';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoupleForm, toCoupleFormValues } from '../../components/couples/CoupleForm';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { DeleteCoupleSheet } from '../../components/couples/DeleteCoupleSheet';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCouple, useUpdateCouple } from '../../hooks/use-couples';
import { useDeleteCouple } from '../../hooks/use-delete-couple';
import type { ScreenProps } from '../../navigation/stack';
import { showToast } from '../../stores/toast-store';

export function EditCoupleScreen({ navigation, route }: ScreenProps<'EditCouple'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const coupleQuery = useCouple(coupleId);
  const updateCouple = useUpdateCouple(coupleId);
  const deletion = useDeleteCouple(coupleId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeleted = deletion.isSuccess;

  // Runs after the form has been reset by its key, so that the discard guard does not block it.
  useEffect(() => {
    if (isDeleted) navigation.popTo('StaffTabs', { screen: 'Couples' });
  }, [isDeleted, navigation]);

  async function saveCouple(input: CoupleUpdateInput) {
    await updateCouple.mutateAsync(input);
    showToast(t('couples.edit.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function openConfirmation() {
    if (deletion.isError) deletion.reset();
    setIsConfirming(true);
  }

  const deleteButton = coupleQuery.data && (
    <IconButton icon={Trash} label={t('couples.delete.action')} onPress={openConfirmation} />
  );

  return (
    <Screen
      header={
        <CoupleSubheader
          coupleId={coupleId}
          title={t('couples.edit.title')}
          trailing={deleteButton}
        />
      }
    >
      <QueryView query={coupleQuery}>
        {(couple) => (
          <>
            <CoupleForm
              initialValues={toCoupleFormValues(couple)}
              key={String(isDeleted)}
              onSubmit={saveCouple}
              submitLabel={t('common.actions.save')}
            />
            <DeleteCoupleSheet
              couple={couple}
              error={deletion.error}
              isDeleting={deletion.isPending}
              isOpen={isConfirming && !isDeleted}
              onClose={() => setIsConfirming(false)}
              // A failure reopens a sheet that was dismissed meanwhile, because the sheet shows it.
              onConfirm={() => deletion.mutate(undefined, { onError: () => setIsConfirming(true) })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
