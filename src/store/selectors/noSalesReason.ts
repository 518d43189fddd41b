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

/** A null `appId` means all counted games, which have a reason only if each does. */
export function selectNoSalesReason(
  state: RootState,
  appId: number | null,
): NoSalesReason | null {
  const { hasSalesAccess } = selectSettings(state);
  const appIds =
    appId === null ? [...selectCountedTotals(state).keys()] : [appId];
  const findReason = (id: number): NoSalesReason | null =>
    findNoSalesReason(
      selectDailyTotals(state, id),
      selectStoreSnapshot(state, id),
      hasSalesAccess,
    );
  const [firstAppId] = appIds;
  return firstAppId !== undefined && appIds.every(findReason)
    ? findReason(firstAppId)
    : null;
}
