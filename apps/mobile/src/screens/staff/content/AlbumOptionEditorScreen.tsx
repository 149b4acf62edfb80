import { inputLimits, type AlbumOptionKind } from '@duvak/api-types';
import { coverSwatches } from '@duvak/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AlbumPreview } from '../../../components/album/AlbumPreview';
import { SwatchPalette } from '../../../components/content/SwatchPalette';
import { FormBody } from '../../../components/form/FormBody';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Header';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSaveAlbumOption } from '../../../hooks/use-album-management';
import { useFormSubmit } from '../../../hooks/use-form-submit';
import type { ScreenProps } from '../../../navigation/stack';
import { createTextSchema } from '../../../utils/field-schemas';
import { parseHexColor } from '../../../utils/hex-color';

const limits = inputLimits.AlbumOptionInput;

function createOptionSchema(kind: AlbumOptionKind) {
  return z.object({
    name: createTextSchema(limits.name),
    swatchHex: z
      .string()
      .transform((text) => parseHexColor(text) ?? undefined)
      .refine((hex) => kind === 'model' || hex !== undefined, {
        error: () => translate('content.options.invalidHex'),
      }),
    active: z.boolean(),
  });
}

export function AlbumOptionEditorScreen({ route }: ScreenProps<'AlbumOptionEditor'>) {
  const { t } = useTranslation();
  const { kind, option } = route.params;
  const saveOption = useSaveAlbumOption(option?.id);
  const form = useForm({
    resolver: zodResolver(createOptionSchema(kind)),
    defaultValues: {
      name: option?.name ?? '',
      swatchHex: option?.swatchHex?.toUpperCase() ?? '',
      active: option?.active ?? limits.active.default,
    },
  });
  const { control, formState } = form;
  const activeField = useController({ control, name: 'active' }).field;
  const [name, hexText] = useWatch({ control, name: ['name', 'swatchHex'] });
  const swatchHex = parseHexColor(hexText);

  const submitForm = useFormSubmit(form, async (input) => {
    await saveOption.mutateAsync({ ...input, kind });
    return t(`content.options.${kind}.saved`);
  });

  function selectSwatch(hex: string) {
    form.setValue('swatchHex', hex.toUpperCase(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      header={<StackHeader title={t(`content.options.${kind}.${option ? 'edit' : 'add'}`)} />}
    >
      <FormBody
        hasUnsavedInput={formState.isDirty}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitForm}
        submitLabel={t('common.actions.save')}
      >
        {kind === 'color' && (
          <>
            <AlbumPreview
              swatchHex={swatchHex ?? undefined}
              text={name.trim() || t('content.options.previewText')}
            />
            <SwatchPalette onSelect={selectSwatch} selectedHex={swatchHex} />
            <FormTextField
              autoCapitalize="characters"
              autoCorrect={false}
              control={control}
              label={t('content.options.hex')}
              name="swatchHex"
              placeholder={coverSwatches.forest.toUpperCase()}
            />
          </>
        )}
        <FormTextField
          characterLimit={limits.name.maxLength}
          control={control}
          label={t(`content.options.${kind}.name`)}
          name="name"
          placeholder={t(`content.options.${kind}.nameExample`)}
        />
        <RowGroup>
          <SwitchRow
            isOn={activeField.value}
            onChange={activeField.onChange}
            subtitle={t('content.options.activeHint')}
            title={t('content.options.active')}
          />
        </RowGroup>
      </FormBody>
    </Screen>
  );
}
