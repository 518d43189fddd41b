import type { PlanId } from '../../domain/types';
import type { Plan } from '../../services/types';
import { formatQuantity } from '../../utils/formatNumbers';

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
};
export const PLAN_PERIODS: Record<PlanId, string> = {
  monthly: 'month',
  yearly: 'year',
};

/** Rounded down. Null unless `plan` is cheaper than twelve monthly payments. */
export function calculateSavingPct(plan: Plan, plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'yearly' || !monthlyPlan) {
    return null;
  }
  const savingPct = Math.floor(
    100 - (100 * plan.priceMicros) / (12 * monthlyPlan.priceMicros),
  );
  return savingPct > 0 ? savingPct : null;
}

export function describeTerms({
  id,
  displayPrice,
  trialDayCount,
}: Plan): string {
  const price = `${displayPrice} a ${PLAN_PERIODS[id]}`;
  const charge =
    trialDayCount === null
      ? `${price}.`
      : `Free for ${formatQuantity(trialDayCount, 'day')}, then ${price}.`;
  return `${charge} Renews automatically until you cancel in your store account. The free plan needs no subscription.`;
}
