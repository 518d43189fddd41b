import moment from 'moment-timezone';
import { AppError } from '../../domain/AppError';
import type { PlanId } from '../../domain/types';
import type { Plan } from '../../services/types';
import type { StoreOffer, StoreProduct } from './storeSchemas';

export const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'com.launchtally.app.pro.monthly',
  yearly: 'com.launchtally.app.pro.yearly',
};

export interface PlanOffer {
  plan: Plan;
  /** The store offer that has the terms of `plan`. */
  offerId: string;
}

export function findPlanId(productId: string): PlanId | null {
  return PLAN_IDS.find(planId => PRODUCT_IDS[planId] === productId) ?? null;
}

/** Selects the free trial when the user is eligible, else the standard offer. */
export function selectPlanOffer(
  products: StoreProduct[],
  planId: PlanId,
): PlanOffer {
  const productId = PRODUCT_IDS[planId];
  const offers =
    products.find(product => product.productId === productId)?.offers ?? [];
  const standardOffer = offers.find(offer => offer.phases.length === 1);
  if (!standardOffer) {
    throw new AppError(
      'billingUnavailable',
      `The store has no standard offer for productId=${productId}`,
    );
  }

  const trialOffer = offers.find(isEligibleTrial);
  const [{ displayPrice, priceMicros }] = standardOffer.phases;
  const trialDayCount = trialOffer
    ? moment.duration(trialOffer.phases[0].period).asDays()
    : null;
  return {
    plan: { id: planId, displayPrice, priceMicros, trialDayCount },
    offerId: (trialOffer ?? standardOffer).offerId,
  };
}

function isEligibleTrial({ isEligible, phases }: StoreOffer): boolean {
  return isEligible && phases.length === 2 && phases[0].priceMicros === 0;
}
