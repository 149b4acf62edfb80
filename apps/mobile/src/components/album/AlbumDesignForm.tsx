import { inputLimits, type AlbumDesign, type AlbumDesignInput } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSaveAlbumDesign } from '../../hooks/use-album';
import type { Refetchable } from '../../hooks/use-pull-to-refresh';
import { useOwnCoupleId } from '../../stores/account-scope';
import { showToast } from '../../stores/toast-store';
import type { AlbumChoices } from '../../utils/album';
import { createTextSchema } from '../../utils/field-schemas';
import { showSubmitError } from '../../utils/form-errors';
import { normalizeText } from '../../utils/text';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { DiscardGuard } from '../form/DiscardGuard';
import { FormTextField } from '../form/FormTextField';
import { ScrollContent } from '../ScrollContent';
import { CoverColorField, ModelField } from './AlbumOptionFields';
import { AlbumPreview } from './AlbumPreview';

const textLimits = inputLimits.AlbumDesignInput.coverText;
const designSchema = z.object({
  modelId: z.string(),
  coverColorId: z.string(),
  coverText: createTextSchema(textLimits),
});

interface AlbumDesignFormProps {
  design: AlbumDesign | undefined;
  choices: AlbumChoices;
  /** The cover text while there is no design. */
  defaultText: string;
  refreshQueries: readonly Refetchable[];
}

function getFormValues({ design, choices, defaultText }: AlbumDesignFormProps): AlbumDesignInput {
  return {
    modelId: design?.modelId ?? choices.models[0]?.id ?? '',
    coverColorId: design?.coverColorId ?? choices.coverColors[0]?.id ?? '',
    coverText: design?.coverText ?? defaultText,
  };
}

/** The editor of a design that is not accepted. A refetch updates only the unedited fields. */
export function AlbumDesignForm(props: AlbumDesignFormProps) {
  const { design, choices, refreshQueries } = props;
  const { t } = useTranslation();
  const saveDesign = useSaveAlbumDesign(useOwnCoupleId());
  const form = useForm({
    resolver: zodResolver(designSchema),
    mode: 'onChange',
    values: getFormValues(props),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const { dirtyFields, isSubmitting } = form.formState;
  const model = useController({ control, name: 'modelId' });
  const color = useController({ control, name: 'coverColorId' });
  const coverText = useWatch({ control, name: 'coverText' });
  const selectedColor = choices.coverColors.find(({ id }) => id === color.field.value);
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const isSubmitted = design?.status === 'submitted';
  const isSavingDraft = isSubmitting && saveDesign.variables?.shouldSubmit === false;

  function submitForm(shouldSubmit: boolean) {
    void form.handleSubmit(async (input) => {
      try {
        await saveDesign.mutateAsync({ input, shouldSubmit });
        form.reset(input, { keepDirtyValues: false });
        showToast(t(shouldSubmit ? 'album.sent' : 'album.draftSaved'));
      } catch (error) {
        showSubmitError(form, error);
      }
    })();
  }

  return (
    <>
      <ScrollContent hasFooter refreshQueries={refreshQueries}>
        <View style={styles.fields}>
          <AlbumPreview swatchHex={selectedColor?.swatchHex} text={normalizeText(coverText)} />
          <ModelField
            error={model.fieldState.error?.message}
            onSelect={model.field.onChange}
            options={choices.models}
            selectedOption={choices.models.find(({ id }) => id === model.field.value)}
          />
          <CoverColorField
            error={color.fieldState.error?.message}
            onSelect={color.field.onChange}
            options={choices.coverColors}
            selectedOption={selectedColor}
          />
          <FormTextField
            autoCorrect={false}
            characterLimit={textLimits.maxLength}
            control={control}
            enterKeyHint="done"
            label={t('album.coverText')}
            name="coverText"
          />
        </View>
        {hasChanges && !isSubmitted && (
          <Button
            isDisabled={isSubmitting}
            isLoading={isSavingDraft}
            label={t('album.saveDraft')}
            needsConnection
            onPress={() => submitForm(false)}
            variant="text"
          />
        )}
      </ScrollContent>
      <Footer note={t(isSubmitted && !hasChanges ? 'album.waitingNote' : 'album.editableNote')}>
        <Button
          isDisabled={isSavingDraft || (isSubmitted && !hasChanges)}
          isLoading={isSubmitting && !isSavingDraft}
          label={t(isSubmitted ? 'album.sendChanges' : 'album.send')}
          needsConnection
          onPress={() => submitForm(true)}
        />
      </Footer>
      <DiscardGuard hasUnsavedInput={hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
