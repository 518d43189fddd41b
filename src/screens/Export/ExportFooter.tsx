import { type ReactElement, useState } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { ScreenFooter } from '../../components/Screen/Screen';
import { MAX_EXPORT_ROW_COUNT } from '../../config/limits';
import { EXPORT_FORMATS } from '../../domain/csv/csvRows';
import { METRICS } from '../../domain/metrics';
import { getDailyTotals } from '../../domain/storedData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import {
  countExportRows,
  type ExportRequest,
} from '../../services/reports/buildCsv';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shareCsv } from '../../store/thunks/reports';
import {
  describeNotLoadedDays,
  EMPTY_RANGE_MESSAGE,
} from '../../utils/describeCoverage';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { DAY_KIND_LABELS, formatDateRange } from '../../utils/formatDates';
import { formatQuantity } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function ExportFooter({
  request,
}: {
  request: ExportRequest;
}): ReactElement {
  const dispatch = useAppDispatch();
  const data = useAppSelector(state => state.data);
  const { runAction, isRunning, errorCode } = useAsyncAction();
  const [writtenRowCount, setWrittenRowCount] = useState(0);

  // The share sheet must not open after the user has left this screen.
  const getUnmountSignal = useUnmountSignal();

  const { report } = EXPORT_FORMATS[request.type];
  const rowCount = countExportRows(data, request);
  const isOverLimit = rowCount > MAX_EXPORT_ROW_COUNT;
  const metric = report === 'sales' ? METRICS.net_usd : METRICS.wishlist_adds;
  const { notLoadedDayCount } = metric.summarizeRange(
    request.games.map(({ appId }) => getDailyTotals(data, appId)),
    request.range,
  );

  function describeOmissions(): string | null {
    if (report === 'sales' && !data.settings.hasSalesAccess) {
      return ERROR_MESSAGES.noSalesAccess;
    }
    if (notLoadedDayCount > 0) {
      const daysText = describeNotLoadedDays(notLoadedDayCount);
      return `${daysText}, and left out of the file.`;
    }
    return rowCount === 0 && request.games.length > 0
      ? EMPTY_RANGE_MESSAGE
      : null;
  }

  function exportFile(): Promise<void> {
    setWrittenRowCount(0);
    return dispatch(
      shareCsv(request, {
        signal: getUnmountSignal(),
        onProgress: setWrittenRowCount,
      }),
    );
  }

  const omissionNote = describeOmissions();
  return (
    <ScreenFooter>
      <AppText align="center" color="textSecondary">
        <AppText variant="bodyStrong">
          {formatQuantity(rowCount, 'row')}
        </AppText>{' '}
        · {joinDetails(formatDateRange(request.range), DAY_KIND_LABELS[report])}
      </AppText>
      {omissionNote !== null && (
        <Caption align="center" color="warning">
          {omissionNote}
        </Caption>
      )}
      <ErrorText
        message={
          isOverLimit
            ? ERROR_MESSAGES.exportRowLimit
            : errorCode && ERROR_MESSAGES[errorCode]
        }
      />
      {isRunning && (
        <ProgressBar
          label="Export progress"
          fraction={writtenRowCount / rowCount}
          color="primary"
        />
      )}
      <Button
        label="Share CSV"
        disabled={rowCount === 0 || isOverLimit}
        isBusy={isRunning}
        onPress={() => runAction(exportFile)}
      />
    </ScreenFooter>
  );
}
