import type { ReactElement } from 'react';
import { RETENTION_DAY_COUNT } from '../../config/limits';
import {
  getEarlierDate,
  getLaterDate,
  getRangeEndingOn,
  getRetentionRange,
} from '../../domain/reportDates';
import type { DateRange, IsoDate } from '../../domain/types';
import { DateField } from '../DateField/DateField';
import { Pair } from '../Pair/Pair';
import {
  type Option,
  SegmentedControl,
} from '../SegmentedControl/SegmentedControl';

export const PRESET_DAY_COUNTS = [7, 30, RETENTION_DAY_COUNT];

/** A count of days ending today, or fixed dates. */
export type RangeSelection = number | DateRange;

/** Clamps fixed dates to retention, which differs between the two reports. */
export function resolveRange(
  selection: RangeSelection,
  today: IsoDate,
): DateRange {
  if (typeof selection === 'number') {
    return getRangeEndingOn(today, selection);
  }
  const { startDate } = getRetentionRange(today);
  const clampDate = (date: IsoDate): IsoDate =>
    getEarlierDate(getLaterDate(date, startDate), today);
  return {
    startDate: clampDate(selection.startDate),
    endDate: clampDate(selection.endDate),
  };
}

const OPTIONS: Option<number | 'custom'>[] = [
  ...PRESET_DAY_COUNTS.map(dayCount => ({
    value: dayCount,
    label: `${dayCount} days`,
  })),
  { value: 'custom', label: 'Custom' },
];

interface DateRangePickerProps {
  selection: RangeSelection;
  today: IsoDate;
  onChange(selection: RangeSelection): void;
}

export function DateRangePicker({
  selection,
  today,
  onChange,
}: DateRangePickerProps): ReactElement {
  const range = resolveRange(selection, today);
  const limits = {
    minimumDate: getRetentionRange(today).startDate,
    maximumDate: today,
  };
  const isPreset = typeof selection === 'number';
  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Date range"
        options={OPTIONS}
        value={isPreset ? selection : 'custom'}
        onChange={value => onChange(value === 'custom' ? range : value)}
      />
      {!isPreset && (
        <Pair>
          <DateField
            {...limits}
            label="From"
            value={range.startDate}
            onChange={startDate =>
              onChange({
                startDate,
                endDate: getLaterDate(startDate, range.endDate),
              })
            }
          />
          <DateField
            {...limits}
            label="To"
            value={range.endDate}
            onChange={endDate =>
              onChange({
                startDate: getEarlierDate(range.startDate, endDate),
                endDate,
              })
            }
          />
        </Pair>
      )}
    </>
  );
}
