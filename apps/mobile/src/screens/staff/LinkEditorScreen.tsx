import { deliveryLinkKindValues, inputLimits } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { Field } from '../../components/form/Field';
import { FormBody } from '../../components/form/FormBody';
import { FormDateField } from '../../components/form/FormDateField';
import { FormTextField } from '../../components/form/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useSaveLink } from '../../hooks/use-link-management';
import { useStudioToday } from '../../hooks/use-studio';
import type { ScreenProps } from '../../navigation/stack';
import { createTextSchema } from '../../utils/field-schemas';

const limits = inputLimits.DeliveryLinkInput;
// The server extracts the link from the pasted text.
const linkSchema = z.object({
  kind: z.enum(deliveryLinkKindValues),
  label: createTextSchema(limits.label),
  url: createTextSchema(limits.url),
  expiresAt: z.string().transform((calendarDate) => calendarDate || undefined),
  shouldPublish: z.boolean(),
});

export function LinkEditorScreen({ route }: ScreenProps<'LinkEditor'>) {
  const { t } = useTranslation();
  const { coupleId, link } = route.params;
  const saveLink = useSaveLink(coupleId, link?.id);
  const today = useStudioToday();
  const form = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: {
      kind: link?.kind ?? 'photos',
      label: link?.label ?? '',
      url: link?.url ?? '',
      expiresAt: link?.expiresAt ?? '',
      shouldPublish: false,
    },
  });
  const { control, formState } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const publishField = useController({ control, name: 'shouldPublish' }).field;
  const hasExpiry = useWatch({ control, name: 'expiresAt' }) !== '';

  const submitForm = useFormSubmit(form, async ({ shouldPublish, ...input }) => {
    await saveLink.mutateAsync({ ...input, state: shouldPublish ? 'open' : 'hidden' });
    return t(shouldPublish ? 'couples.links.publish.done' : 'couples.links.form.saved');
  });

  function getExpiryHint() {
    if (link?.state === 'expired') return t('couples.links.form.expiredHint');
    return t(hasExpiry ? 'couples.links.form.expiryHint' : 'couples.links.form.noExpiryHint');
  }

  function clearExpiry() {
    form.setValue('expiresAt', '', { shouldDirty: true, shouldValidate: true });
  }

  const title = t(link ? 'couples.links.edit' : 'couples.links.add');
  return (
    <Screen header={<CoupleSubheader coupleId={coupleId} title={title} />}>
      <FormBody
        hasUnsavedInput={formState.isDirty}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitForm}
        submitLabel={t(publishField.value ? 'couples.links.form.publish' : 'common.actions.save')}
      >
        <Field label={t('couples.links.form.kind')}>
          <SegmentedControl
            getLabel={(kind) => t(`couples.links.kinds.${kind}`)}
            label={t('couples.links.form.kind')}
            onSelect={kindField.onChange}
            selectedValue={kindField.value}
            values={deliveryLinkKindValues}
          />
        </Field>
        <FormTextField
          characterLimit={limits.label.maxLength}
          control={control}
          enterKeyHint="next"
          label={t('couples.links.form.label')}
          name="label"
          onSubmitEditing={() => form.setFocus('url')}
          placeholder={t(`couples.links.form.labelExamples.${kindField.value}`)}
        />
        <FormTextField
          autoCapitalize="none"
          autoCorrect={false}
          control={control}
          hint={t('couples.links.form.urlHint')}
          icon={Link}
          inputMode="url"
          label={t('couples.links.form.url')}
          name="url"
        />
        <FormDateField
          control={control}
          hint={getExpiryHint()}
          label={t('couples.links.form.expiry')}
          minimumDate={today}
          name="expiresAt"
        />
        {hasExpiry && (
          <Button
            icon={X}
            isCompact
            label={t('couples.links.form.clearExpiry')}
            onPress={clearExpiry}
            variant="secondary"
          />
        )}
        {!link && (
          <RowGroup>
            <SwitchRow
              isOn={publishField.value}
              onChange={publishField.onChange}
              subtitle={t('couples.links.form.publishHint')}
              title={t('couples.links.form.publishNow')}
            />
          </RowGroup>
        )}
      </FormBody>
    </Screen>
  );
}
