import {
  findNoSalesReason,
  type NoSalesReason,
} from '../../domain/noSalesReason';
import type { RootState } from '../types';
import {
  selectCountedTotals,
  selectDailyTotals,
  selectSettings,
  selectStoreSnapshot,
} from '.';

export function selectNoSalesReason(
  state: RootState,
  appId: number,
): NoSalesReason | null {
  return findNoSalesReason(
    selectDailyTotals(state, appId),
    selectStoreSnapshot(state, appId),
    selectSettings(state).hasSalesAccess,
  );
}

/** The first counted game's reason; null unless every counted game has one. */
export function selectSharedNoSalesReason(
  state: RootState,
): NoSalesReason | null {
  const reasons = [...selectCountedTotals(state).keys()].map(appId =>
    selectNoSalesReason(state, appId),
  );
  return reasons.includes(null) ? null : reasons[0] ?? null;
}
