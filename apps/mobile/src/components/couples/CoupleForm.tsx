import { inputLimits, type Couple, type CoupleUpdateInput } from '@duvak/api-types';
import { zodResolver } from '@hookform/resolvers/zod';
import Heart from 'lucide-react-native/icons/heart';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  phoneSchema,
} from '../../utils/field-schemas';
import { showSubmitError } from '../../utils/form-errors';
import { formatPhone } from '../../utils/phone';
import { FormBody } from '../form/FormBody';
import { FormDateField } from '../form/FormDateField';
import { FormPhoneField } from '../form/FormPhoneField';
import { FormTextField } from '../form/FormTextField';

const limits = inputLimits.CoupleInput;
const nameSchema = createTextSchema(limits.partnerNames.items);
const coupleSchema = z.object({
  partnerNames: z.tuple([nameSchema, nameSchema]),
  phone: phoneSchema,
  weddingDate: calendarDateSchema,
  favouriteLimit: createIntegerSchema(limits.favouriteLimit),
});

export type CoupleFormValues = z.input<typeof coupleSchema>;

export const NEW_COUPLE_VALUES: CoupleFormValues = {
  partnerNames: ['', ''],
  phone: '',
  weddingDate: '',
  favouriteLimit: String(limits.favouriteLimit.default),
};

export function toCoupleFormValues(couple: Couple): CoupleFormValues {
  const [firstName = '', secondName = ''] = couple.partnerNames;
  return {
    partnerNames: [firstName, secondName],
    phone: formatPhone(couple.phoneE164),
    weddingDate: couple.weddingDate,
    favouriteLimit: String(couple.favouriteLimit),
  };
}

interface CoupleFormProps {
  initialValues: CoupleFormValues;
  submitLabel: string;
  /** Shown below the submit button. */
  note?: string;
  /** A rejection is shown to the user, and the input is kept. */
  onSubmit: (input: CoupleUpdateInput) => Promise<unknown>;
}

/** The body and footer of a screen that saves a couple. */
export function CoupleForm({ initialValues, submitLabel, note, onSubmit }: CoupleFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(coupleSchema), defaultValues: initialValues });
  const { control, setFocus } = form;
  const { isDirty, isSubmitting } = form.formState;
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;

  function submitForm() {
    void form.handleSubmit((input) =>
      onSubmit(input).catch((error) => showSubmitError(form, error)),
    )();
  }

  return (
    <FormBody
      hasUnsavedInput={isDirty}
      isSubmitting={isSubmitting}
      note={note}
      onSubmit={submitForm}
      submitLabel={submitLabel}
    >
      <FormTextField
        {...nameProps}
        enterKeyHint="next"
        label={t('couples.form.firstPartner')}
        name="partnerNames.0"
        onSubmitEditing={() => setFocus('partnerNames.1')}
      />
      <FormTextField
        {...nameProps}
        enterKeyHint="next"
        label={t('couples.form.secondPartner')}
        name="partnerNames.1"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormPhoneField
        autoComplete="off"
        control={control}
        hint={t('couples.form.phoneHint')}
        label={t('couples.form.phone')}
        name="phone"
      />
      <FormDateField control={control} label={t('couples.form.weddingDate')} name="weddingDate" />
      <FormTextField
        control={control}
        hint={t('couples.form.favouriteLimitHint')}
        icon={Heart}
        inputMode="numeric"
        label={t('couples.form.favouriteLimit')}
        name="favouriteLimit"
      />
    </FormBody>
  );
}
