import { screen } from '@testing-library/react-native';
import {
  getControl,
  openSetting,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../test/appDriver';
import { createConnectedPhone } from '../../../test/TestPhone';
import { FREE_ENTITLEMENT } from '../../domain/plan';

/** Opens the Paywall in place of Export. */
async function openPaywall(billingFields = {}) {
  const phone = await renderApp(await createConnectedPhone());
  Object.assign(phone.services.billing, billingFields);
  await openSetting('Export CSV');
  return phone;
}

describe('Paywall', () => {
  it('names the feature that the user came for', async () => {
    await openPaywall();

    expect(screen.getByText('CSV export is part of Pro.')).toBeVisible();
  });

  it('continues to that feature after a granted purchase', async () => {
    const phone = await openPaywall();
    await pressControl('radio', 'Monthly');

    await pressButton('Start 3-day free trial');

    expect(screen.getByText('Share CSV')).toBeVisible();
    expect(phone.data.entitlement).toMatchObject({
      isPro: true,
      plan: 'monthly',
      trial: true,
    });
  });

  it('returns to a locked tab after a granted purchase', async () => {
    await renderApp(await createConnectedPhone());
    await openTab('Goals');
    await pressButton('See Launchtally Pro');

    await pressButton('Start 3-day free trial');

    expect(screen.getByText('No goals yet')).toBeVisible();
  });

  it.each([
    ['refused', /^The store declined the purchase. Check/],
    ['pending', /^Your purchase is pending. Pro starts/],
    ['outage', /please try later/],
    ['cancelled', 'Start 3-day free trial'],
  ])('keeps the free plan after the outcome %s', async (mode, expectedText) => {
    const phone = await openPaywall();
    phone.services.billing.mode = mode;

    await pressButton('Start 3-day free trial');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(phone.data.entitlement.isPro).toBe(false);
  });

  it('continues when the store approves a pending purchase', async () => {
    const phone = await openPaywall({ mode: 'pending' });
    await pressButton('Start 3-day free trial');

    await settleApp(() => phone.services.billing.grantSubscription());

    expect(screen.getByText('Share CSV')).toBeVisible();
  });

  it('replaces an open paid screen when the subscription expires', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    await openSetting('Export CSV');

    await settleApp(() => phone.services.billing.expireSubscription());

    expect(screen.getByText('CSV export is part of Pro.')).toBeVisible();
  });

  it('offers no trial to a user who is not eligible', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(getControl('button', 'Subscribe')).toBeVisible();
    expect(screen.queryByText(/trial|days free|Free for/)).toBeNull();
  });

  it('loads the prices through Try again after an outage', async () => {
    const phone = await openPaywall({ mode: 'outage' });
    phone.services.billing.mode = 'granted';

    await pressButton('Try again');

    expect(screen.getByText('Save 33%')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore.')).toBeVisible();
  });

  it('restores the subscription of the store account', async () => {
    const phone = await openPaywall();
    phone.services.billing.entitlement = { ...FREE_ENTITLEMENT, isPro: true };

    await pressButton('Restore purchases');

    expect(screen.getByText('Share CSV')).toBeVisible();
  });

  it('leads a subscriber to the store’s subscription management', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    await openSetting('Plan');

    await pressButton('Manage subscription');

    expect(phone.services.billing.calledMethods).toContain(
      'openSubscriptionManagement',
    );
  });
});
