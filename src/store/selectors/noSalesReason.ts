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

/** Null unless every counted game has a reason. */
export function selectSharedNoSalesReason(
  state: RootState,
): NoSalesReason | null {
  let reason: NoSalesReason | null = null;
  for (const appId of selectCountedTotals(state).keys()) {
    reason = selectNoSalesReason(state, appId);
    if (reason === null) {
      break;
    }
  }
  return reason;
}
