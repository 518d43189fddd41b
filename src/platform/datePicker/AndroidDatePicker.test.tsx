import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);
const props = {
  value: '2027-01-09',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function selectDate(date: Date): void {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  dialog.open.mock.lastCall?.[0].onValueChange?.({ nativeEvent }, date);
}

beforeEach(() => jest.clearAllMocks());

it('reports the selected local date', () => {
  render(<AndroidDatePicker {...props} />);

  selectDate(new Date(2027, 0, 15, 23, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2027-01-15');
});

it('reports a cancellation', () => {
  render(<AndroidDatePicker {...props} />);

  dialog.open.mock.lastCall?.[0].onDismiss?.();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('reports a native error as a dismissal', () => {
  render(<AndroidDatePicker {...props} />);

  dialog.open.mock.lastCall?.[0].onError?.(new Error('No activity'));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', () => {
  const { rerender } = render(<AndroidDatePicker {...props} />);

  rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  const { unmount } = render(<AndroidDatePicker {...props} />);

  unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('date');
});
