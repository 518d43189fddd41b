import { DAY_MS } from '../src/config/durations';
import { AppError } from '../src/domain/AppError';
import { FREE_ENTITLEMENT } from '../src/domain/plan';
import type { Entitlement, PlanId } from '../src/domain/types';
import type {
  Billing,
  Clock,
  Plan,
  PurchaseResult,
  Unsubscribe,
} from '../src/services/types';
import { Listeners } from './Listeners';

export const BILLING_MODES = [
  'granted',
  'refused',
  'cancelled',
  'pending',
  'outage',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const TRIAL_DAY_COUNT = 3;
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export class FakeBilling implements Billing {
  /** The outcome of the next purchase; `outage` makes every call reject. */
  mode: BillingMode = 'granted';
  latencyMs = 0;
  isTrialEligible = true;
  /** What the store account holds. */
  entitlement = FREE_ENTITLEMENT;
  readonly calledMethods: string[] = [];

  private readonly listeners = new Listeners<Entitlement>();

  constructor(private readonly clock: Clock) {}

  async getPlans(): Promise<Plan[]> {
    await this.callStore('getPlans');
    const trialDayCount = this.isTrialEligible ? TRIAL_DAY_COUNT : null;
    return [
      {
        id: 'yearly',
        displayPrice: '$39.99',
        priceMicros: 39_990_000,
        trialDayCount,
      },
      {
        id: 'monthly',
        displayPrice: '$4.99',
        priceMicros: 4_990_000,
        trialDayCount,
      },
    ];
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const outcome = await this.callStore('purchase');
    if (outcome !== 'granted') {
      return { outcome };
    }
    this.grantSubscription(planId);
    return { outcome, entitlement: this.entitlement };
  }

  async restore(): Promise<Entitlement> {
    await this.callStore('restore');
    return this.entitlement;
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.callStore('getEntitlement');
    return this.entitlement;
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.callStore('openSubscriptionManagement');
  }

  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  /** Also stands for the approval of a pending purchase. */
  grantSubscription(plan: PlanId = 'yearly'): void {
    const trial = this.isTrialEligible;
    const dayCount = trial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[plan];
    this.isTrialEligible = false;
    this.entitlement = {
      isPro: true,
      plan,
      trial,
      expiresAt: this.clock.getTime() + dayCount * DAY_MS,
    };
    this.listeners.emitValue(this.entitlement);
  }

  expireSubscription(): void {
    this.entitlement = FREE_ENTITLEMENT;
    this.listeners.emitValue(this.entitlement);
  }

  private async callStore(
    methodName: string,
  ): Promise<PurchaseResult['outcome']> {
    this.calledMethods.push(methodName);
    if (this.latencyMs > 0) {
      await this.clock.waitForDelay(this.latencyMs);
    }
    if (this.mode === 'outage') {
      throw new AppError(
        'billingUnavailable',
        `${methodName} failed with mode=outage`,
      );
    }
    return this.mode;
  }
}
