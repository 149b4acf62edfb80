import { parseCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../device-services';

/**
 * Converts calendar dates for the system pickers. `value` is raised to `minimumDate`, because iOS
 * displays that day for an earlier value without reporting a change.
 */
export function getInitialPickerDates({ initialDate, minimumDate }: DatePickerProps) {
  if (!minimumDate) return { value: parseCalendarDate(initialDate) };
  return {
    value: parseCalendarDate(initialDate < minimumDate ? minimumDate : initialDate),
    minimumDate: parseCalendarDate(minimumDate),
  };
}
