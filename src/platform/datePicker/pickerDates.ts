import moment from 'moment-timezone';
import { getLocalDate } from '../../domain/reportDates';
import type { IsoDate } from '../../domain/types';
import type { DatePickerProps } from '../../services/types';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * The native pickers take instants and show them in the phone's time zone.
 * `value` is noon, because a daylight saving change can skip midnight.
 */
export function convertToPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  return {
    value: moment(value).hour(12).toDate(),
    minimumDate: minimumDate
      ? moment(minimumDate).startOf('day').toDate()
      : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

export function convertFromPickerDate(date: Date): IsoDate {
  return getLocalDate(date.getTime());
}
