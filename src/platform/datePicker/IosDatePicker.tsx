import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog/Dialog';
import type { DatePickerProps } from '../../services/types';
import { useColors } from '../../styles/theme';
import { convertFromPickerDate, convertToPickerDates } from './pickerDates';

const styles = StyleSheet.create({
  // The calendar has a fixed width, and extends into the dialog's padding on a
  // narrow phone.
  calendar: { alignSelf: 'center' },
});

export function IosDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Dialog
      title="Choose a date"
      confirmLabel="Done"
      onConfirm={() => onSelect(selectedDate)}
      onCancel={onDismiss}>
      <DateTimePicker
        {...convertToPickerDates({
          value: selectedDate,
          minimumDate,
          maximumDate,
        })}
        mode="date"
        display="inline"
        accentColor={colors.wishlistSeries}
        style={styles.calendar}
        onValueChange={(_event, date) =>
          setSelectedDate(convertFromPickerDate(date))
        }
      />
    </Dialog>
  );
}
