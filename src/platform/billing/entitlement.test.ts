import { deriveEntitlement } from './entitlement';
import { PRODUCT_IDS } from './plans';
import type { StorePurchase } from './storeSchemas';

const PURCHASE: StorePurchase = {
  purchaseId: '1',
  productId: PRODUCT_IDS.yearly,
  state: 'active',
  isAcknowledged: true,
};

it('returns the free plan when there is no purchase', () => {
  expect(deriveEntitlement([])).toEqual({
    isPro: false,
    plan: null,
    trial: false,
    expiresAt: null,
  });
});

it('reports no trial and no expiry when the store omits them', () => {
  expect(deriveEntitlement([PURCHASE])).toEqual({
    isPro: true,
    plan: 'yearly',
    trial: false,
    expiresAt: null,
  });
});

it('reports a trial and its expiry', () => {
  expect(
    deriveEntitlement([{ ...PURCHASE, isTrial: true, expiresAt: 1000 }]),
  ).toMatchObject({ trial: true, expiresAt: 1000 });
});

it('keeps Pro during the grace period that follows a trial', () => {
  const purchase = {
    ...PURCHASE,
    isTrial: true,
    expiresAt: 1000,
    gracePeriodExpiresAt: 2000,
  };

  expect(deriveEntitlement([purchase])).toMatchObject({
    isPro: true,
    trial: false,
    expiresAt: 2000,
  });
});

it.each(['pending', 'suspended', 'inactive'] as const)(
  'does not grant Pro for state=%s',
  state => {
    expect(deriveEntitlement([{ ...PURCHASE, state }]).isPro).toBe(false);
  },
);

it('does not grant Pro for an unknown product', () => {
  expect(deriveEntitlement([{ ...PURCHASE, productId: 'other' }]).isPro).toBe(
    false,
  );
});

it('reports the active plan after a plan change', () => {
  const replaced: StorePurchase = {
    ...PURCHASE,
    productId: PRODUCT_IDS.monthly,
    state: 'inactive',
  };

  expect(deriveEntitlement([replaced, PURCHASE]).plan).toBe('yearly');
});
