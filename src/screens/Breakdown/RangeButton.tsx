import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { DateRangePicker } from '../../components/DateRangePicker/DateRangePicker';
import { PillButton } from '../../components/PillButton/PillButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { resolveRange } from '../../domain/rangeSelection';
import type { ReportKind } from '../../domain/types';
import { DAY_KIND_LABELS, formatDateRange } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';

interface RangeButtonProps extends ComponentProps<typeof DateRangePicker> {
  report: ReportKind;
}

export function RangeButton({
  report,
  ...pickerProps
}: RangeButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = joinDetails(
    formatDateRange(resolveRange(pickerProps.selection, pickerProps.today)),
    DAY_KIND_LABELS[report],
  );
  return (
    <>
      <PillButton
        icon="calendar"
        label={text}
        aria-label={`Date range: ${text}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Date range" onClose={() => setIsSheetOpen(false)}>
          <DateRangePicker {...pickerProps} />
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
