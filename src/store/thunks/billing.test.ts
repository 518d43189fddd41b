import { createConnectedPhone } from '../../../test/TestPhone';
import { selectHasProFeatures } from '../selectors';
import { purchasePlan, refreshEntitlement, restorePurchases } from './billing';

describe('purchasePlan', () => {
  it('stores a granted entitlement', async () => {
    const phone = await createConnectedPhone();

    await phone.dispatch(purchasePlan('monthly'));
    await phone.restartApp();

    expect(phone.data.entitlement).toMatchObject({
      isPro: true,
      plan: 'monthly',
      trial: true,
    });
  });

  it.each(['refused', 'cancelled', 'pending'] as const)(
    'keeps the free plan after a %s purchase',
    async mode => {
      const phone = await createConnectedPhone();
      phone.services.billing.mode = mode;

      const outcome = await phone.dispatch(purchasePlan('monthly'));

      expect(outcome).toBe(mode);
      expect(phone.data.entitlement.isPro).toBe(false);
    },
  );
});

describe('restorePurchases', () => {
  it('stores the entitlement of the store account', async () => {
    const phone = await createConnectedPhone();
    phone.services.billing.grantSubscription('yearly');

    await phone.dispatch(restorePurchases());

    expect(phone.data.entitlement.plan).toBe('yearly');
  });
});

describe('refreshEntitlement', () => {
  it.each([
    { isOffline: false, isPro: false },
    { isOffline: true, isPro: true },
  ])(
    'leaves isPro=$isPro when the store reports no subscription with isOffline=$isOffline',
    async ({ isOffline, isPro }) => {
      const phone = await createConnectedPhone({ isPro: true });
      phone.services.network.setOffline(isOffline);
      phone.services.billing.expireSubscription();

      await phone.dispatch(refreshEntitlement());

      expect(phone.data.entitlement.isPro).toBe(isPro);
    },
  );

  it('keeps Pro past expiresAt during a store outage', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.services.billing.mode = 'outage';
    phone.clock.advanceDays(400);
    await phone.restartApp();

    await phone.dispatch(refreshEntitlement());

    expect(selectHasProFeatures(phone.store.getState())).toBe(true);
  });
});
