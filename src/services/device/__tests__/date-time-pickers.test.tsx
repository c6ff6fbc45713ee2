import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AppState, useColorScheme } from 'react-native';

import { DialogDateTimePicker } from '../dialog-date-time-picker';
import { InlineDateTimePicker } from '../inline-date-time-picker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const SELECTION = new Date('2027-01-05T12:00:00+13:00');
const EXPECTED_VALUE = { date: '2027-01-05', time: '08:30' };

function createProps() {
  const value = { date: '2027-01-10', time: '08:30' };
  const limits = { minimumDate: '1900-01-01', maximumDate: '2027-01-10' };
  return { mode: 'date', value, ...limits, onChange: jest.fn(), onClose: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

describe('InlineDateTimePicker', () => {
  const getNativeProps = () => jest.mocked(NativeDateTimePicker).mock.lastCall[0];

  it('reports a selection and stays open', () => {
    const props = createProps();
    render(<InlineDateTimePicker {...props} />);
    getNativeProps().onValueChange({}, SELECTION);
    expect(props.onChange).toHaveBeenCalledWith(EXPECTED_VALUE);
    expect(props.onClose).not.toHaveBeenCalled();
  });

  it.each(['light', 'dark'])('follows the %s colour scheme', (colorScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);
    render(<InlineDateTimePicker {...createProps()} />);
    expect(getNativeProps().themeVariant).toBe(colorScheme);
  });
});

describe('DialogDateTimePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('opens once and reports the selection to the latest callbacks', () => {
    const latestProps = createProps();
    render(<DialogDateTimePicker {...createProps()} />).rerender(<DialogDateTimePicker {...latestProps} />);
    getDialogOptions().onValueChange({}, SELECTION);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestProps.onChange).toHaveBeenCalledWith(EXPECTED_VALUE);
    expect(latestProps.onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancel', () => getDialogOptions().onDismiss()],
    ['an error', () => getDialogOptions().onError(new Error('E_NO_ACTIVITY'))],
    ['a move to the background', () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('background')],
  ])('closes without a change on %s', (_, triggerEvent) => {
    const props = createProps();
    render(<DialogDateTimePicker {...props} />);
    triggerEvent();
    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('dismisses the dialog on unmount', () => {
    render(<DialogDateTimePicker {...createProps()} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  it('ignores the dismissal of the previous dialog after a change of mode', () => {
    const props = createProps();
    const { rerender } = render(<DialogDateTimePicker {...props} />);
    const dateDialogOptions = getDialogOptions();
    rerender(<DialogDateTimePicker {...props} mode="time" />);
    dateDialogOptions.onDismiss();
    expect(getDialogOptions().mode).toBe('time');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
