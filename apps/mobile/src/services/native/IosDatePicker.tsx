import { colors } from '@duvak/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../i18n/language-preference';
import { toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../device-services';
import { getInitialPickerDates } from './picker-dates';

/** The system's inline calendar, in a sheet. */
export function IosDatePicker(props: DatePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <InlineCalendar {...props} />
    </Sheet>
  );
}

function InlineCalendar(props: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, minimumDate } = getInitialPickerDates(props);
  const [date, setDate] = useState(value);

  function pickDate() {
    props.onPick(toCalendarDate(date));
    props.onClose();
  }

  return (
    <>
      <DateTimePicker
        accentColor={colors.primary}
        display="inline"
        locale={language}
        minimumDate={minimumDate}
        mode="date"
        onValueChange={(_, changedDate) => setDate(changedDate)}
        style={styles.calendar}
        value={date}
      />
      <Button label={t('common.actions.done')} onPress={pickDate} />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
