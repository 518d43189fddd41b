import type { Entitlement } from '../../domain/types';
import { findPlanId } from './plans';
import type { StorePurchase } from './storeSchemas';

/**
 * Only `state` decides. A subscription in its billing grace period is active
 * although its `expiresAt` has passed.
 */
export function deriveEntitlement(purchases: StorePurchase[]): Entitlement {
  const purchase = purchases.find(
    ({ state, productId }) =>
      state === 'active' && findPlanId(productId) !== null,
  );
  if (!purchase) {
    return { isPro: false, plan: null, trial: false, expiresAt: null };
  }

  const isInGracePeriod = purchase.gracePeriodExpiresAt !== undefined;
  return {
    isPro: true,
    plan: findPlanId(purchase.productId),
    trial: purchase.isTrial === true && !isInGracePeriod,
    expiresAt: purchase.gracePeriodExpiresAt ?? purchase.expiresAt ?? null,
  };
}
