import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/form/TextField';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services/device-services';
import { calendarDateSchema } from '../../src/utils/field-schemas';

/** Takes the date as typed text, in place of the system's calendar. */
export function FakeDatePicker(props: DatePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <DateEntry {...props} />
    </Sheet>
  );
}

function DateEntry({ initialDate, minimumDate = '', onPick, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialDate);
  const isValid = calendarDateSchema.safeParse(text).success && text >= minimumDate;

  function pickDate() {
    onPick(text);
    onClose();
  }

  return (
    <>
      <TextField label="YYYY-MM-DD" onChangeText={setText} value={text} />
      <Button isDisabled={!isValid} label={t('common.actions.done')} onPress={pickDate} />
    </>
  );
}
