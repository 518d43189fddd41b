import isEqual from 'lodash/isEqual';
import type { Entitlement, PlanId } from '../../domain/types';
import type {
  NetworkStatus,
  PurchaseResult,
  Unsubscribe,
} from '../../services/types';
import { selectEntitlement } from '../selectors';
import type { AppThunk } from '../types';
import { updateGamesOrPlan } from './updateGamesOrPlan';

/** `device.isOffline` is not set yet at start, or at all in a headless task. */
async function readIsOffline(network: NetworkStatus): Promise<boolean> {
  let unsubscribe: Unsubscribe | undefined;
  const isOffline = await new Promise<boolean>(resolve => {
    unsubscribe = network.onChange(resolve);
  });
  unsubscribe?.();
  return isOffline;
}

export const saveEntitlement =
  (entitlement: Entitlement): AppThunk =>
  async (dispatch, getState, { services }) => {
    // Offline, an app store answers from a cache that may not know of a renewal.
    const isReliable =
      entitlement.isPro || !(await readIsOffline(services.network));
    if (isReliable && !isEqual(entitlement, selectEntitlement(getState()))) {
      await dispatch(updateGamesOrPlan(data => ({ ...data, entitlement })));
    }
  };

/** Never rejects. */
export const refreshEntitlement =
  (): AppThunk =>
  async (dispatch, getState, { services }) => {
    try {
      await dispatch(saveEntitlement(await services.billing.getEntitlement()));
    } catch {
      // The stored plan stays until the next refresh.
    }
  };

export const purchasePlan =
  (planId: PlanId): AppThunk<PurchaseResult['outcome']> =>
  async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(planId);
    if (result.outcome === 'granted') {
      await dispatch(saveEntitlement(result.entitlement));
    }
    return result.outcome;
  };

export const restorePurchases =
  (): AppThunk<Entitlement> =>
  async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing.restore();
    await dispatch(saveEntitlement(entitlement));
    return entitlement;
  };
