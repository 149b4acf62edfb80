import type { CoupleWithCredentials } from '@duvak/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CoupleForm, NEW_COUPLE_VALUES } from '../../components/couples/CoupleForm';
import { CredentialsResult } from '../../components/couples/CredentialsResult';
import { Footer } from '../../components/Footer';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCreateCouple } from '../../hooks/use-couples';
import type { ScreenProps } from '../../navigation/stack';
import { formatPartnerNames } from '../../utils/text';

export function CreateCoupleScreen({ navigation }: ScreenProps<'CreateCouple'>) {
  const { t } = useTranslation();
  const createCouple = useCreateCouple();
  const [result, setResult] = useState<CoupleWithCredentials>();

  if (!result) {
    return (
      <Screen header={<StackHeader title={t('couples.create.title')} />}>
        <CoupleForm
          initialValues={NEW_COUPLE_VALUES}
          note={t('couples.create.note')}
          onSubmit={(input) => createCouple.mutateAsync(input).then(setResult)}
          submitLabel={t('couples.create.submit')}
        />
      </Screen>
    );
  }

  const { id: coupleId, partnerNames } = result.couple;
  const header = (
    <StackHeader subtitle={t('couples.create.created')} title={formatPartnerNames(partnerNames)} />
  );
  return (
    <Screen header={header}>
      <ScrollContent hasFooter>
        <CredentialsResult onResend={setResult} result={result} />
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.actions.done')}
          onPress={() => navigation.replace('CoupleDetail', { coupleId })}
        />
      </Footer>
    </Screen>
  );
}
