import { inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { FormBody } from '../../components/form/FormBody';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCloseAfterDelete } from '../../hooks/use-close-after-delete';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useDeleteSong, useSaveSong } from '../../hooks/use-songs';
import type { ScreenProps } from '../../navigation/stack';
import { useOwnCoupleId } from '../../stores/account-scope';
import { createTextSchema } from '../../utils/field-schemas';

const limits = inputLimits.SongInput;
const songSchema = z.object({
  title: createTextSchema(limits.title),
  artist: createTextSchema(limits.artist),
  link: createTextSchema(limits.link),
});

export function SongFormScreen({ route }: ScreenProps<'SongForm'>) {
  const { t } = useTranslation();
  const { song } = route.params;
  const coupleId = useOwnCoupleId();
  const saveSong = useSaveSong(coupleId, song?.id);
  const deleteSong = useDeleteSong(coupleId);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { isDeleted, markDeleted } = useCloseAfterDelete();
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

  const submitForm = useFormSubmit(form, async (input) => {
    await saveSong.mutateAsync(input);
    return t('songs.saved');
  });

  return (
    <Screen header={<StackHeader title={t(song ? 'songs.edit' : 'songs.add')} />}>
      <FormBody
        hasUnsavedInput={isDirty && !isDeleted}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
        submitLabel={t('common.actions.save')}
      >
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
      </FormBody>
      {song && (
        <ConfirmRequestSheet
          confirmLabel={t('common.actions.delete')}
          isDestructive
          isOpen={isDeleteOpen}
          message={t('songs.delete.message', { title: song.title })}
          onClose={() => setIsDeleteOpen(false)}
          sendRequest={() => deleteSong.mutateAsync(song.id).then(markDeleted)}
          successMessage={t('songs.deleted')}
          title={t('songs.delete.title')}
        />
      )}
    </Screen>
  );
}
