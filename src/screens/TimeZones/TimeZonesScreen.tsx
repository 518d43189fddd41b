import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card/Card';
import { InfoRow } from '../../components/InfoRow/InfoRow';
import { ScreenScroll } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { getDayEndTime } from '../../domain/reportDates';
import type { ReportKind } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectReportDates } from '../../store/selectors';
import { formatShortDate, formatTimeOfDay } from '../../utils/formatDates';

export function TimeZonesScreen(): ReactElement {
  const today = useAppSelector(selectReportDates);

  function describeDayEnd(report: ReportKind): string {
    const endTime = formatTimeOfDay(getDayEndTime(today[report], report));
    const date = formatShortDate(today[report]);
    return `The current day, ${date}, ends at ${endTime} your time.`;
  }

  return (
    <StackScreen title="Time zones">
      <ScreenScroll>
        <RowGroup>
          <InfoRow
            icon="heart"
            title="Wishlists use GMT days"
            text={describeDayEnd('wishlist')}
          />
          <InfoRow
            icon="dollar-sign"
            tone="positive"
            title="Sales use Pacific Time days"
            text={`They are labeled “PT day”. ${describeDayEnd('sales')}`}
          />
        </RowGroup>
        <RowGroup>
          <InfoRow
            icon="calendar-week"
            tone="plain"
            title="Last 7 days"
            text="Today so far and the six days before it, in each report’s own time zone. The two kinds of day never share a chart."
          />
          <InfoRow
            icon="hourglass-half"
            tone="plain"
            title="Valve decides when reports update"
            text="Today grows in batches, and a day can appear late. A day without a report counts as zero once it has been over for 24 hours."
          />
        </RowGroup>
      </ScreenScroll>
    </StackScreen>
  );
}
