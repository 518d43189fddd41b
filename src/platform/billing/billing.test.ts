import NativeBilling from '../../../modules/launchtally-native/src/NativeBilling';
import { billing } from './billing';
import { PRODUCT_IDS } from './plans';
import type {
  StoreProduct,
  StorePurchase,
  StorePurchaseResult,
} from './storeSchemas';

jest.mock('../../../modules/launchtally-native/src/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  openSubscriptionManagement: jest.fn(),
  onPurchasesChange: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);

const PAID_PHASE = {
  displayPrice: '$4.99',
  priceMicros: 4_990_000,
  period: 'P1M',
};
const FREE_PHASE = { displayPrice: 'Free', priceMicros: 0, period: 'P3D' };
const PRODUCTS: StoreProduct[] = Object.values(PRODUCT_IDS).map(productId => ({
  productId,
  offers: [
    { offerId: 'base', isEligible: true, phases: [PAID_PHASE] },
    {
      offerId: 'base/trial',
      isEligible: true,
      phases: [FREE_PHASE, PAID_PHASE],
    },
  ],
}));
const PURCHASE: StorePurchase = {
  purchaseId: 'token-1',
  productId: PRODUCT_IDS.monthly,
  state: 'active',
  isAcknowledged: false,
};

function setPurchases(purchases: StorePurchase[]): void {
  nativeBilling.getPurchases.mockResolvedValue(JSON.stringify(purchases));
}

function setPurchaseResult(
  status: StorePurchaseResult['status'],
  purchases: StorePurchase[] = [],
): void {
  nativeBilling.purchaseProduct.mockResolvedValue(
    JSON.stringify({ status, purchases }),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeBilling.getProducts.mockResolvedValue(JSON.stringify(PRODUCTS));
  setPurchases([]);
  setPurchaseResult('completed', [PURCHASE]);
});

it('lists the monthly plan first in any store order', async () => {
  nativeBilling.getProducts.mockResolvedValue(
    JSON.stringify([...PRODUCTS].reverse()),
  );

  const plans = await billing.getPlans();

  expect(plans.map(plan => plan.id)).toEqual(['monthly', 'yearly']);
});

describe('purchase', () => {
  it('requests the trial offer of the plan', async () => {
    await billing.purchase('yearly');

    expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(
      'com.launchtally.app.pro.yearly',
      'base/trial',
    );
  });

  it('grants Pro for a completed purchase', async () => {
    expect(await billing.purchase('monthly')).toMatchObject({
      outcome: 'granted',
      entitlement: { isPro: true, plan: 'monthly' },
    });
  });

  it('acknowledges a completed purchase', async () => {
    await billing.purchase('monthly');

    expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('grants Pro when the acknowledgement fails', async () => {
    nativeBilling.acknowledgePurchase.mockRejectedValue(new Error('Timeout'));

    expect(await billing.purchase('monthly')).toMatchObject({
      outcome: 'granted',
    });
  });

  it.each(['pending', 'cancelled', 'refused'] as const)(
    'reports status=%s as the outcome',
    async status => {
      setPurchaseResult(status);

      expect(await billing.purchase('monthly')).toEqual({ outcome: status });
    },
  );

  it('reports pending when the flow completes before the payment', async () => {
    setPurchaseResult('completed', [{ ...PURCHASE, state: 'pending' }]);

    expect(await billing.purchase('monthly')).toEqual({ outcome: 'pending' });
  });

  it('queries purchases again when the product is already owned', async () => {
    setPurchaseResult('alreadyOwned');
    setPurchases([PURCHASE]);
    nativeBilling.getPurchases.mockResolvedValueOnce('[]');

    expect(await billing.purchase('monthly')).toMatchObject({
      outcome: 'granted',
    });
  });

  it.each(['active', 'suspended'] as const)(
    'starts no second subscription while one is %s',
    async state => {
      setPurchases([{ ...PURCHASE, state }]);

      await billing.purchase('yearly');

      expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
    },
  );

  it('opens subscription management for a suspended subscription', async () => {
    setPurchases([{ ...PURCHASE, state: 'suspended' }]);

    await billing.purchase('monthly');

    expect(nativeBilling.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });
});

it('acknowledges each paid, unacknowledged purchase after a query', async () => {
  setPurchases([
    { ...PURCHASE, purchaseId: 'new' },
    { ...PURCHASE, purchaseId: 'expired', state: 'inactive' },
    { ...PURCHASE, purchaseId: 'pending', state: 'pending' },
    { ...PURCHASE, purchaseId: 'acknowledged', isAcknowledged: true },
  ]);

  await billing.getEntitlement();

  expect(nativeBilling.acknowledgePurchase.mock.calls).toEqual([
    ['new'],
    ['expired'],
  ]);
});

it('reads the entitlement without the store password prompt', async () => {
  await billing.getEntitlement();

  expect(nativeBilling.syncPurchases).not.toHaveBeenCalled();
});

it('restores a purchase that appears only after the sync', async () => {
  nativeBilling.syncPurchases.mockImplementation(async () =>
    setPurchases([PURCHASE]),
  );

  expect(await billing.restore()).toMatchObject({ isPro: true });
});

describe('onEntitlementChange', () => {
  it('does not query the store on subscription', () => {
    billing.onEntitlementChange(jest.fn());

    expect(nativeBilling.getPurchases).not.toHaveBeenCalled();
  });

  it('reports the entitlement after a store update', async () => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    setPurchases([PURCHASE]);

    await nativeBilling.onPurchasesChange.mock.lastCall?.[0]();

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ isPro: true }),
    );
  });

  it('reports nothing when the query fails', async () => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    nativeBilling.getPurchases.mockRejectedValue(new Error('Timeout'));

    await nativeBilling.onPurchasesChange.mock.lastCall?.[0]();

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ['getProducts', () => billing.getPlans()],
  ['purchaseProduct', () => billing.purchase('monthly')],
  ['getPurchases', () => billing.getEntitlement()],
  ['syncPurchases', () => billing.restore()],
  ['openSubscriptionManagement', () => billing.openSubscriptionManagement()],
] as const)(
  'converts a %s failure to billingUnavailable',
  async (methodName, action) => {
    nativeBilling[methodName].mockRejectedValue({
      code: 'BillingResponseCode:2',
    });

    await expect(action()).rejects.toMatchObject({
      code: 'billingUnavailable',
    });
  },
);
