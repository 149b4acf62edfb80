import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../device-services';
import { getInitialPickerDates } from './picker-dates';

/** The system's date dialog. Android names the months in the language that it sets for the app. */
export function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { isOpen, onPick, onClose } = props;

  // Opening again on each render would reset the day that the user has selected.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getInitialPickerDates(props),
      mode: 'date',
      positiveButton: { label: t('common.actions.done') },
      negativeButton: { label: t('common.actions.cancel') },
      onValueChange: (_, date) => {
        onPick(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    if (!isOpen) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [isOpen]);

  return null;
}
