import { useCallback } from 'react';
import type { ErrorCode } from '../../domain/AppError';
import type { BreakdownRow } from '../../domain/breakdown';
import { getFetchTime } from '../../domain/dayTable';
import { listDates } from '../../domain/reportDates';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { BreakdownRequest } from '../../services/reports/buildBreakdown';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDailyTotals } from '../../store/selectors';
import { loadBreakdown } from '../../store/thunks/reports';

interface Breakdown {
  /** Null until the rows of the current request have been read. */
  rows: BreakdownRow[] | null;
  errorCode: ErrorCode | null;
  reloadRows(): void;
}

/** Reads the rows again whenever a check stores a day of the range. */
export function useBreakdown(request: BreakdownRequest): Breakdown {
  const dispatch = useAppDispatch();
  const fetchTimes = useAppSelector(state => {
    const { days } = selectDailyTotals(state, request.game.appId)[
      request.grouping.report
    ];
    return listDates(request.range)
      .map(date => getFetchTime(days, date))
      .join();
  });
  const { value, errorCode, reloadValue } = useAsyncValue(
    useCallback(
      async () => ({
        request,
        fetchTimes,
        rows: await dispatch(loadBreakdown(request)),
      }),
      [dispatch, request, fetchTimes],
    ),
  );
  return {
    rows: value?.request === request ? value.rows : null,
    errorCode,
    reloadRows: reloadValue,
  };
}
