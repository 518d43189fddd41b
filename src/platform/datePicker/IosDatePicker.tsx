import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog/Dialog';
import { getEarlierDate, getLaterDate } from '../../domain/reportDates';
import type { DatePickerProps } from '../../services/types';
import { SPACING } from '../../styles/measures';
import { useColors } from '../../styles/theme';
import { convertFromPickerDate, convertToPickerDates } from './pickerDates';

const styles = StyleSheet.create({
  // UIDatePicker needs 280 points, so the calendar also uses the dialog's padding.
  container: { marginHorizontal: -SPACING.xl },
  // The library overrides `width`, but not `maxWidth`.
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});

export function IosDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  // UIDatePicker clamps its date to the bounds without calling onValueChange.
  const [selectedDate, setSelectedDate] = useState(() => {
    const date = getLaterDate(value, minimumDate ?? value);
    return getEarlierDate(date, maximumDate ?? date);
  });

  return (
    <Dialog
      title="Choose a date"
      confirmLabel="Done"
      onConfirm={() => onSelect(selectedDate)}
      onCancel={onDismiss}>
      <View style={styles.container}>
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
      </View>
    </Dialog>
  );
}
