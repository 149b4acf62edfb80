import type { PhotoSummary } from '@duvak/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { Footer } from '../../components/Footer';
import { PhotoPicker } from '../../components/photo-picker/PhotoPicker';
import { Screen } from '../../components/Screen';
import { useCouple, useSetCover } from '../../hooks/use-couples';
import type { ScreenProps } from '../../navigation/stack';
import { showErrorToast, showToast } from '../../stores/toast-store';

export function ChooseCoverScreen({ navigation, route }: ScreenProps<'ChooseCover'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const currentCover = useCouple(coupleId).data?.coverPhoto;
  const setCover = useSetCover(coupleId);
  const [pickedPhoto, setPickedPhoto] = useState<PhotoSummary>();
  const photo = pickedPhoto ?? currentCover;

  function saveCover() {
    if (!pickedPhoto) return;
    setCover.mutate(pickedPhoto.id, {
      onSuccess: () => {
        showToast(t('couples.cover.saved'));
        navigation.goBack();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen header={<CoupleSubheader coupleId={coupleId} title={t('couples.cover.title')} />}>
      <PhotoPicker
        coupleId={coupleId}
        maxCount={1}
        onChange={([nextPhoto]) => setPickedPhoto(nextPhoto)}
        pickedPhotos={photo ? [photo] : []}
      />
      <Footer note={t(pickedPhoto ? 'couples.cover.note' : 'couples.cover.pickFirst')}>
        <Button
          isDisabled={!pickedPhoto}
          isLoading={setCover.isPending}
          label={t('couples.cover.save')}
          needsConnection
          onPress={saveCover}
        />
      </Footer>
    </Screen>
  );
}
