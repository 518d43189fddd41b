import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = {
  value: '2027-01-09',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function selectDate(date: Date): void {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<IosDatePicker {...props} />);
});

it('reports nothing before Done', () => {
  selectDate(new Date(2027, 0, 15));

  expect(props.onSelect).not.toHaveBeenCalled();
});

it('reports the selected local date on Done', () => {
  selectDate(new Date(2027, 0, 15, 23, 30));

  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith('2027-01-15');
});

it('reports the initial date when the selection is unchanged', () => {
  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith('2027-01-09');
});

it.each([
  [{ minimumDate: '2027-01-12' }, '2027-01-12'],
  [{ maximumDate: '2027-01-05' }, '2027-01-05'],
])('clamps the initial date to %j', (bounds, expectedDate) => {
  render(<IosDatePicker {...props} {...bounds} />);

  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith(expectedDate);
});

it('reports a dismissal on Cancel', () => {
  pressButton('Cancel');

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
