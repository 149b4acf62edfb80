import '../../../i18n';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';

import type { DatePickerProps } from '../../device-services';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const JUST_AFTER_MIDNIGHT = new Date(2027, 6, 3, 0, 5);

const props = {
  title: 'Düğün tarihi',
  isOpen: true,
  initialDate: '2027-06-12',
  onPick: jest.fn(),
  onClose: jest.fn(),
} satisfies DatePickerProps;

beforeEach(async () => {
  jest.clearAllMocks();
  await i18next.changeLanguage('tr');
});

describe('on iOS', () => {
  const getCalendarProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];

  test('shows the initial date in the language of the app', () => {
    render(<IosDatePicker {...props} />);

    expect(getCalendarProps()).toMatchObject({ locale: 'tr', value: new Date(2027, 5, 12) });
  });

  test('picks the selected local day only when the user confirms', () => {
    render(<IosDatePicker {...props} />);
    act(() => getCalendarProps()?.onValueChange?.(CHANGE_EVENT, JUST_AFTER_MIDNIGHT));
    expect(props.onPick).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Tamam' }));

    expect(props.onPick).toHaveBeenCalledWith('2027-07-03');
    expect(props.onClose).toHaveBeenCalled();
  });

  test('never picks a day before minimumDate', () => {
    render(<IosDatePicker {...props} minimumDate="2027-08-01" />);

    fireEvent.press(screen.getByRole('button', { name: 'Tamam' }));

    expect(props.onPick).toHaveBeenCalledWith('2027-08-01');
  });
});

describe('on Android', () => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
  const getDialogProps = () => open.mock.lastCall?.[0];

  test('opens one dialog however often it renders', () => {
    const { rerender } = render(<AndroidDatePicker {...props} isOpen={false} />);

    rerender(<AndroidDatePicker {...props} />);
    rerender(<AndroidDatePicker {...props} onClose={() => {}} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('passes the dates and translated buttons to the dialog', () => {
    render(<AndroidDatePicker {...props} minimumDate="2027-06-01" />);

    expect(getDialogProps()).toMatchObject({
      value: new Date(2027, 5, 12),
      minimumDate: new Date(2027, 5, 1),
      positiveButton: { label: 'Tamam' },
      negativeButton: { label: 'Vazgeç' },
    });
  });

  test('picks the selected local day and closes', () => {
    render(<AndroidDatePicker {...props} />);

    getDialogProps()?.onValueChange?.(CHANGE_EVENT, JUST_AFTER_MIDNIGHT);

    expect(props.onPick).toHaveBeenCalledWith('2027-07-03');
    expect(props.onClose).toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'] as const)('closes without a pick after %s', (event) => {
    render(<AndroidDatePicker {...props} />);

    getDialogProps()?.[event]?.(new Error('no activity'));

    expect(props.onPick).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  test('dismisses the dialog when its screen unmounts', () => {
    render(<AndroidDatePicker {...props} />).unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
