import { TEST_ACCOUNTS } from '../../../dev/testAccounts';
import { buildSalesLine } from '../../valve/buildSalesLine';
import type { FakeSalesLine } from '../../valve/types';
import { AppPage } from '../AppPage';
import type { Scenario } from './types';

const LONG_NAME = /^The Extraordinary Expedition/;

export const visitPublisher: Scenario = async (app, inspectState) => {
  await app.connectAccount('studio');
  await inspectState('dashboard');
  await app.pressButton(/^Sort by/);
  await app.chooseOption('Net sales');
  await app.getControl('button', 'Close sheet').waitFor({ state: 'detached' });
  await app.scrollDown(480);
  await inspectState('sorted');
  await app.fillField('Filter by name', 'zzz');
  await inspectState('no-match');

  for (const [stateName, gameName, segment] of [
    ['long-name', 'The Extraordinary Expedition', 'Sales'],
    ['japanese-name', '星降る図書館', 'Wishlist'],
    ['free-game', 'Rooftop Rally', 'Sales'],
    ['hidden-game', 'Project Juniper', 'Store'],
  ] as const) {
    await app.fillField('Filter by name', gameName);
    await app.pressButton(new RegExp(`^${gameName}`));
    await app.pressTab(segment);
    await inspectState(stateName);
    await app.pressButton('Back');
  }
  await app.pressButton('Clear filter');
  await app.pressTab('Compare');
  await app.pressButton(/^Game:/);
  await app.chooseOption(LONG_NAME);
  await inspectState('compare-long-name');

  await app.page.evaluate(() =>
    window.browserHost.fakes.billing.expireSubscription(),
  );
  await app.pressTab('Dashboard');
  await inspectState('downgraded');
  await app.openSetting('Games');
  await inspectState('games-read-only');
};

export const visitForms: Scenario = async (app, inspectState) => {
  await app.connectAccount('withoutSales');
  await inspectState('dashboard-without-sales');
  await app.pressButton(/^Emberwake/);
  await app.pressTab('Sales');
  await inspectState('sales-without-access');
  await app.pressButton('More');
  await app.pressButton('Events');
  await app.pressButton('Add event');
  await app.fillField('Title', 'A very long event title. '.repeat(4));
  await app.pressButton('Save event');
  await inspectState('event-error');
  await app.closeSheet();
  await inspectState('discard-dialog');
  await app.pressButton('Discard');

  await app.pressTab('Goals');
  await inspectState('goals-empty');
  await app.pressButton('Add goal');
  await app.pressButton(/^Game:/);
  await app.chooseOption('Emberwake');
  await app.fillField('Target', '10 000');
  await app.pickDate('Deadline', '2027-03-01');
  await app.pressButton('Save goal');
  await app.expectText('Goal saved');
  await inspectState('goal-saved');

  await app.page.evaluate(() => {
    window.browserHost.fakes.push.permission = 'denied';
    window.browserHost.fakes.scheduler.isRestrictedBySystem = true;
  });
  await app.openSetting('Alerts');
  await app.expectText('Notifications are off.');
  await inspectState('alerts-denied');
  await app.pressButton(/^Emberwake/);
  await inspectState('alert-threshold');
  await app.closeSheet();
  await app.pressButton('Back');

  await app.page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => {};
    window.browserHost.services.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
  });
  await app.openSetting('Export CSV');
  await app.pressTab('Custom');
  await inspectState('export-without-rows');
  await app.pressButton(/^From:/);
  await app.expectText('This screen ran into a problem');
  await inspectState('render-error');
};

/** A week with a very large day, a negative day, a zero and an unpublished today. */
const EXTREME_SALES = {
  '2027-01-03': [
    buildSalesLine({ appId: 3000010, units: 214_000, grossUsd: 4_200_000 }),
  ],
  '2027-01-05': [
    buildSalesLine({
      appId: 3000010,
      units: 0,
      grossUsd: 0,
      returnedUnits: 91_000,
      returnsUsd: 1_800_000,
      countryCode: 'DE',
    }),
  ],
  '2027-01-08': [
    buildSalesLine({
      appId: 3000010,
      units: 1_234_567,
      grossUsd: 13_345_678.9,
      taxUsd: 1_000_000,
    }),
  ],
};

function replaceSoloSales(
  app: AppPage,
  linesByDate: Record<string, FakeSalesLine[]>,
): Promise<void> {
  return app.page.evaluate(
    ({ apiKey, lines }) => {
      const account = window.browserHost.valve.accounts.get(apiKey);
      if (account) {
        account.listSalesLines = date => lines[date] ?? [];
      }
    },
    { apiKey: TEST_ACCOUNTS.solo.apiKey, lines: linesByDate },
  );
}

export const visitExtremeFigures: Scenario = async (app, inspectState) => {
  await replaceSoloSales(app, EXTREME_SALES);
  await app.grantPro();
  await app.connectAccount('solo');
  await inspectState('dashboard');
  await app.pressButton(/^Emberwake/);
  await app.scrollDown(500);
  await inspectState('wishlist-table');
  await app.pressTab('Sales');
  await inspectState('sales');
  await app.scrollDown(620);
  await inspectState('sales-table');
  await app.pressButton('Breakdown');
  await app.expectText('United States');
  await inspectState('breakdown');
  await app.pressButton(/^Date range/);
  await app.pressTab('Custom');
  await app.pickDate('From', '2027-01-09');
  await app.pressButton('Done');
  await app.expectText('Valve has not published reports for this range.');
  await inspectState('empty-range');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressTab('Compare');
  await app.scrollDown(480);
  await inspectState('compare');
};
