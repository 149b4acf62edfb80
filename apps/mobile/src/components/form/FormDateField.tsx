import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useServices } from '../../stores/app-scope';
import { toCalendarDate } from '../../utils/dates';
import type { FormBinding } from './FormTextField';
import { SelectField } from './SelectField';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FormBinding<
  Values,
  Output
> {
  label: string;
  hint?: string;
  minimumDate?: string;
}

/** A calendar date, held as YYYY-MM-DD, or as an empty string until one is picked. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimumDate,
}: FormDateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const formatDate = useDateFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const calendarDate: string = field.value;

  return (
    <>
      <SelectField
        error={fieldState.error?.message}
        hint={hint}
        icon={Calendar}
        label={label}
        onPress={() => setIsPickerOpen(true)}
        placeholder={t('common.chooseDate')}
        valueText={calendarDate ? formatDate(calendarDate, 'withWeekday') : undefined}
      />
      <DatePicker
        initialDate={calendarDate || toCalendarDate(new Date())}
        isOpen={isPickerOpen}
        minimumDate={minimumDate}
        onClose={() => setIsPickerOpen(false)}
        onPick={field.onChange}
        title={label}
      />
    </>
  );
}
