import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useDeleteSong, useSaveSong } from '../../hooks/use-songs';
import type { ScreenProps } from '../../navigation/stack';
import { useOwnCoupleId } from '../../stores/account-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { createTextSchema } from '../../utils/field-schemas';
import { showSubmitError } from '../../utils/form-errors';

const limits = inputLimits.SongInput;
const songSchema = z.object({
  title: createTextSchema(limits.title),
  artist: createTextSchema(limits.artist),
  link: createTextSchema(limits.link),
});

export function SongFormScreen({ navigation, route }: ScreenProps<'SongForm'>) {
  const { t } = useTranslation();
  const { song } = route.params;
  const coupleId = useOwnCoupleId();
  const saveSong = useSaveSong(coupleId, song?.id);
  const deleteSong = useDeleteSong(coupleId);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(songSchema),
    defaultValues: { title: song?.title ?? '', artist: song?.artist ?? '', link: song?.link ?? '' },
  });
  const { control, setFocus } = form;
  const { isDirty, isSubmitting } = form.formState;
  const nameProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'next',
  } as const;

  function leaveWithToast(message: string) {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm() {
    void form.handleSubmit((input) =>
      saveSong.mutateAsync(input).then(
        () => leaveWithToast(t('songs.saved')),
        (error) => showSubmitError(form, error),
      ),
    )();
  }

  function confirmDeletion(songId: string) {
    deleteSong.mutate(songId, {
      onSuccess: () => leaveWithToast(t('songs.deleted')),
      onError: showErrorToast,
      onSettled: () => setIsDeleteOpen(false),
    });
  }

  return (
    <Screen header={<StackHeader title={t(song ? 'songs.edit' : 'songs.add')} />}>
      <ScrollContent hasFooter>
        <FormTextField
          {...nameProps}
          label={t('songs.form.title')}
          name="title"
          onSubmitEditing={() => setFocus('artist')}
        />
        <FormTextField
          {...nameProps}
          label={t('songs.form.artist')}
          name="artist"
          onSubmitEditing={() => setFocus('link')}
        />
        <FormTextField
          autoCapitalize="none"
          autoCorrect={false}
          control={control}
          enterKeyHint="done"
          hint={t('songs.form.linkHint')}
          icon={Link}
          inputMode="url"
          label={t('songs.form.link')}
          name="link"
        />
        {song && (
          <Button
            icon={Trash}
            label={t('songs.delete.action')}
            onPress={() => setIsDeleteOpen(true)}
            variant="dangerText"
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          isLoading={isSubmitting}
          label={t('common.actions.save')}
          needsConnection
          onPress={submitForm}
        />
      </Footer>
      {song && (
        <ConfirmSheet
          confirmLabel={t('common.actions.delete')}
          isDestructive
          isLoading={deleteSong.isPending}
          isOpen={isDeleteOpen}
          message={t('songs.delete.message', { title: song.title })}
          needsConnection
          onClose={() => setIsDeleteOpen(false)}
          onConfirm={() => confirmDeletion(song.id)}
          title={t('songs.delete.title')}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={isDirty}
        isSaving={isSubmitting || isDeleteOpen || deleteSong.isPending}
      />
    </Screen>
  );
}
