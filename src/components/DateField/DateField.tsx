import { type ReactElement, useState } from 'react';
import type { IsoDate } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/types';
import { useAppSelector } from '../../store/hooks';
import { selectLocalDate } from '../../store/selectors';
import { formatNearbyDate } from '../../utils/formatDates';
import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField/PickerField';

interface DateFieldProps
  extends FieldProps,
    Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  value: IsoDate | null;
  onChange(date: IsoDate): void;
  onClear?(): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useAppSelector(selectLocalDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: IsoDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        text={value ? formatNearbyDate(value, today) : 'None'}
        isPlaceholder={!value}
        onPress={() => setIsPickerOpen(true)}
        onClear={value ? onClear : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ?? minimumDate ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
