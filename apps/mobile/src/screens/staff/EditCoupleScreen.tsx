import type { CoupleUpdateInput } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { CoupleForm, toCoupleFormValues } from '../../components/couples/CoupleForm';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCouple, useUpdateCouple } from '../../hooks/use-couples';
import type { ScreenProps } from '../../navigation/stack';
import { showToast } from '../../stores/toast-store';

export function EditCoupleScreen({ navigation, route }: ScreenProps<'EditCouple'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const coupleQuery = useCouple(coupleId);
  const updateCouple = useUpdateCouple(coupleId);

  async function saveCouple(input: CoupleUpdateInput) {
    await updateCouple.mutateAsync(input);
    showToast(t('couples.edit.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<CoupleSubheader coupleId={coupleId} title={t('couples.edit.title')} />}>
      <QueryView query={coupleQuery}>
        {(couple) => (
          <CoupleForm
            initialValues={toCoupleFormValues(couple)}
            onSubmit={saveCouple}
            submitLabel={t('common.actions.save')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
