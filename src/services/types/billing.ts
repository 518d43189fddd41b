import type { Entitlement, PlanId } from '../../domain/types';
import type { Unsubscribe } from './device';

export interface Plan {
  id: PlanId;
  /** The store's localized price for one billing period. */
  displayPrice: string;
  /** The same price in millionths of its currency, for comparing plans. */
  priceMicros: number;
  /** Null when the user is not eligible for a trial. */
  trialDayCount: number | null;
}

export type PurchaseResult =
  | { outcome: 'granted'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' | 'refused' };

/**
 * Each promise rejects with `AppError('billingUnavailable')` when the store
 * cannot answer. No store connection exists before the first call.
 */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May ask for the store password, so only the Restore button calls it. */
  restore(): Promise<Entitlement>;
  /** Reads the current entitlement without any prompt. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): Unsubscribe;
}
