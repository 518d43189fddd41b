import type { BillingMode } from '../../../dev/FakeBilling';
import { TEST_ACCOUNTS } from '../../../dev/testAccounts';
import { AppPage } from '../AppPage';
import type { Scenario } from './types';

export const visitOnboarding: Scenario = async (app, inspectState) => {
  await app.pressButton('Connect key');
  await inspectState('key-setup');
  await app.fillField('Financial API key', '0'.repeat(32));
  await app.pressButton('Verify');
  await app.expectText(/^Valve rejected this key/);
  await inspectState('key-rejected');
  await app.fillField('Financial API key', TEST_ACCOUNTS.studio.apiKey);
  await app.pressButton('Verify');
  await app.fillField('App ID', '440');
  await app.expectText('Not in this partner account');
  await inspectState('add-game-refused');
  await app.pressButton('Back');
  await inspectState('dashboard-empty');
  await app.pressButton('Add game');
  await app.fillField('App ID', '3000020');
  await app.expectText('In your partner account');
  await inspectState('add-game');

  await app.setValveMode('slow');
  await app.pressButton('Add game');
  await app.expectText('Loading reports, newest first');
  await inspectState('first-check');
  await app.setValveMode('normal');
  await app.waitUntilCheckFinishes();
  await inspectState('dashboard-unreleased');
  await app.pressButton(/^Tidepool Tactics/);
  await app.pressButton(/^Total wishlists/);
  await app.fillField('Total through Jan 8 (GMT)', '12.500');
  await app.pressButton('Save');
  await inspectState('total-wishlists-error');
};

export const visitFaults: Scenario = async (app, inspectState) => {
  await app.connectAccount('solo');
  await app.setValveMode('offline');
  await inspectState('offline');
  await app.setValveMode('HTTP 429');
  await app.pressButton('Check now');
  await app.expectText('Some data didn’t load.');
  await inspectState('partial');
  await app.setValveMode('HTTP 403');
  await app.pressButton('Check now');
  await app.expectText('Valve rejected your key.');
  await inspectState('invalid-key');
  await app.pressButton('Fix');
  await inspectState('key-status');
  await app.pressButton('Replace key');
  await inspectState('replace-key');
  await app.pressButton('Back');
  await app.openSetting('Check history');
  await inspectState('check-history');
  await app.pressButton('Back');
  await app.openSetting('Financial API key');
  await app.pressButton('Remove key');
  await inspectState('remove-key-dialog');
  await app.pressButton('Remove');
  await app.pressButton('Back');
  await app.pressTab('Dashboard');
  await inspectState('no-key');
  await app.pressButton(/^Emberwake/);
  await inspectState('not-loaded');

  await app.page.evaluate(() =>
    window.browserHost.services.storage.setMany({ goals: '{' }),
  );
  await app.page.reload();
  await app.expectText('Couldn’t open your data');
  await inspectState('storage-error');
  await app.pressButton('Delete all data');
  await inspectState('delete-all-dialog');
};

function setBillingMode(
  app: AppPage,
  mode: BillingMode,
  latencyMs = 0,
): Promise<unknown> {
  return app.page.evaluate(
    fields => {
      Object.assign(window.browserHost.fakes.billing, fields);
    },
    { mode, latencyMs },
  );
}

export const visitPaywall: Scenario = async (app, inspectState) => {
  await app.connectAccount('solo');
  await app.pressTab('Settings');
  await inspectState('settings');
  await app.pressTab('Goals');
  await inspectState('goals-locked');
  await app.pressTab('Events');
  await inspectState('events-locked');
  await setBillingMode(app, 'outage', 3000);
  await app.pressButton('See Launchtally Pro');
  await inspectState('loading');
  await app.expectText('Couldn’t load the prices.');
  await inspectState('unavailable');
  await setBillingMode(app, 'pending');
  await app.pressButton('Try again');
  await app.expectText('Yearly');
  await inspectState('offer');
  await app.pressButton('Restore purchases');
  await app.expectText('Nothing to restore.');
  await inspectState('nothing-to-restore');
  await setBillingMode(app, 'pending', 3000);
  await app.pressButton('Start 3-day free trial');
  await inspectState('purchasing');
  await app.expectText('Your purchase is pending.');
  await inspectState('pending');
  await app.grantPro();
  await app.expectText('No events yet');
  await inspectState('events-empty');
  await app.openSetting('Plan');
  await inspectState('subscribed');
};
