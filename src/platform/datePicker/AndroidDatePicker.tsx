import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../services/types';
import { convertFromPickerDate, convertToPickerDates } from './pickerDates';

/**
 * Uses the imperative API, because the library's component reopens the dialog
 * whenever a callback prop changes.
 */
export function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...convertToPickerDates({ value, minimumDate, maximumDate }),
      mode: 'date',
      onValueChange: (_event, date) =>
        handleSelect(convertFromPickerDate(date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  }, [value, minimumDate, maximumDate]);

  useEffect(() => closeDialog, []);

  return null;
}

function closeDialog(): void {
  DateTimePickerAndroid.dismiss('date');
}
