import { PRODUCT_IDS, selectPlanOffer, type PlanOffer } from './plans';
import type { StoreOffer } from './storeSchemas';

const PAID_PHASE = {
  displayPrice: '4,99 €',
  priceMicros: 4_990_000,
  period: 'P1M',
};
const FREE_PHASE = { displayPrice: 'Gratis', priceMicros: 0, period: 'P3D' };
const STANDARD: StoreOffer = {
  offerId: 'standard',
  isEligible: true,
  phases: [PAID_PHASE],
};
const TRIAL: StoreOffer = {
  offerId: 'trial',
  isEligible: true,
  phases: [FREE_PHASE, PAID_PHASE],
};

function selectMonthlyOffer(offers: StoreOffer[]): PlanOffer {
  return selectPlanOffer(
    [{ productId: PRODUCT_IDS.monthly, offers }],
    'monthly',
  );
}

it('selects an eligible trial, with the localized recurring price', () => {
  expect(selectMonthlyOffer([STANDARD, TRIAL])).toEqual({
    offerId: 'trial',
    plan: {
      id: 'monthly',
      displayPrice: '4,99 €',
      priceMicros: 4_990_000,
      trialDayCount: 3,
    },
  });
});

it('selects the standard offer for an ineligible user', () => {
  expect(
    selectMonthlyOffer([{ ...TRIAL, isEligible: false }, STANDARD]),
  ).toMatchObject({
    offerId: 'standard',
    plan: { trialDayCount: null },
  });
});

it('does not report a paid introductory phase as a trial', () => {
  const discountPhase = { ...FREE_PHASE, priceMicros: 990_000 };

  const { plan } = selectMonthlyOffer([
    STANDARD,
    { ...TRIAL, phases: [discountPhase, PAID_PHASE] },
  ]);

  expect(plan.trialDayCount).toBeNull();
});

it('converts a trial period in weeks to days', () => {
  const weekPhase = { ...FREE_PHASE, period: 'P1W' };

  const { plan } = selectMonthlyOffer([
    STANDARD,
    { ...TRIAL, phases: [weekPhase, PAID_PHASE] },
  ]);

  expect(plan.trialDayCount).toBe(7);
});

it('throws when the store omits the product', () => {
  expect(() => selectPlanOffer([], 'yearly')).toThrow(
    'productId=com.launchtally.app.pro.yearly',
  );
});
