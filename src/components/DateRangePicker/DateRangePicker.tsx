import type { ReactElement } from 'react';
import {
  PRESET_DAY_COUNTS,
  type RangeSelection,
  resolveRange,
} from '../../domain/rangeSelection';
import {
  getEarlierDate,
  getLaterDate,
  getRetentionRange,
} from '../../domain/reportDates';
import type { IsoDate } from '../../domain/types';
import { DateField } from '../DateField/DateField';
import { Pair } from '../Pair/Pair';
import {
  type Option,
  SegmentedControl,
} from '../SegmentedControl/SegmentedControl';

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
