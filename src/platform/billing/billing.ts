import NativeBilling from '../../../modules/launchtally-native/src/NativeBilling';
import type { Entitlement, PlanId } from '../../domain/types';
import type { Billing, PurchaseResult } from '../../services/types';
import { convertErrors } from '../convertErrors';
import { deriveEntitlement } from './entitlement';
import { PLAN_IDS, PRODUCT_IDS, selectPlanOffer } from './plans';
import {
  productListSchema,
  purchaseListSchema,
  purchaseResultSchema,
  type StoreProduct,
  type StorePurchase,
} from './storeSchemas';

export const billing: Billing = {
  getPlans: () =>
    convertErrors('billingUnavailable', 'getPlans', async () => {
      const products = await fetchProducts();
      return PLAN_IDS.map(planId => selectPlanOffer(products, planId).plan);
    }),

  purchase: planId =>
    convertErrors('billingUnavailable', 'purchase', () => purchasePlan(planId)),

  restore: () =>
    convertErrors('billingUnavailable', 'restore', async () => {
      await NativeBilling.syncPurchases();
      return fetchEntitlement();
    }),

  getEntitlement: () =>
    convertErrors('billingUnavailable', 'getEntitlement', fetchEntitlement),

  openSubscriptionManagement: () =>
    convertErrors('billingUnavailable', 'openSubscriptionManagement', () =>
      NativeBilling.openSubscriptionManagement(),
    ),

  onEntitlementChange(listener) {
    const subscription = NativeBilling.onPurchasesChange(async () => {
      // A failed query is not a change: the stored entitlement stays valid.
      const entitlement = await fetchEntitlement().catch(() => null);
      if (entitlement) {
        listener(entitlement);
      }
    });
    return () => subscription.remove();
  },
};

async function fetchProducts(): Promise<StoreProduct[]> {
  const json = await NativeBilling.getProducts(Object.values(PRODUCT_IDS));
  return productListSchema.parse(JSON.parse(json));
}

async function fetchPurchases(): Promise<StorePurchase[]> {
  const json = await NativeBilling.getPurchases();
  return purchaseListSchema.parse(JSON.parse(json));
}

async function fetchEntitlement(): Promise<Entitlement> {
  return processPurchases(await fetchPurchases());
}

async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
  // On Google Play the plans are separate products, and it would bill for both.
  const existingPurchases = await fetchPurchases();
  const entitlement = await processPurchases(existingPurchases);
  if (entitlement.isPro) {
    return { outcome: 'granted', entitlement };
  }
  if (existingPurchases.some(purchase => purchase.state === 'suspended')) {
    await NativeBilling.openSubscriptionManagement();
    return { outcome: 'cancelled' };
  }

  const { offerId } = selectPlanOffer(await fetchProducts(), planId);
  const json = await NativeBilling.purchaseProduct(
    PRODUCT_IDS[planId],
    offerId,
  );
  const { status, purchases } = purchaseResultSchema.parse(JSON.parse(json));
  switch (status) {
    case 'completed':
      return completePurchase(purchases);
    case 'alreadyOwned':
      return completePurchase(await fetchPurchases());
    default:
      return { outcome: status };
  }
}

async function completePurchase(
  purchases: StorePurchase[],
): Promise<PurchaseResult> {
  const entitlement = await processPurchases(purchases);
  if (entitlement.isPro) {
    return { outcome: 'granted', entitlement };
  }
  const isPending = purchases.some(purchase => purchase.state === 'pending');
  return { outcome: isPending ? 'pending' : 'refused' };
}

/**
 * Acknowledges `purchases` and returns their entitlement. Google Play refunds a
 * purchase that is unacknowledged after three days. A failure does not withhold
 * Pro, and every later query tries again.
 */
async function processPurchases(
  purchases: StorePurchase[],
): Promise<Entitlement> {
  await Promise.allSettled(
    purchases
      .filter(
        ({ state, isAcknowledged }) => state !== 'pending' && !isAcknowledged,
      )
      .map(({ purchaseId }) => NativeBilling.acknowledgePurchase(purchaseId)),
  );
  return deriveEntitlement(purchases);
}
