import { useCallback } from 'react';
import type { ErrorCode } from '../../domain/AppError';
import type { BreakdownRow } from '../../domain/breakdown';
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

/** Reads the rows again whenever a check stores a day of this report. */
export function useBreakdown(request: BreakdownRequest): Breakdown {
  const dispatch = useAppDispatch();
  const storedDays = useAppSelector(
    state =>
      selectDailyTotals(state, request.game.appId)[request.grouping.report]
        .days,
  );
  const { value, errorCode, reloadValue } = useAsyncValue(
    useCallback(
      async () => ({
        request,
        storedDays,
        rows: await dispatch(loadBreakdown(request)),
      }),
      [dispatch, request, storedDays],
    ),
  );
  return {
    rows: value?.request === request ? value.rows : null,
    errorCode,
    reloadRows: reloadValue,
  };
}
