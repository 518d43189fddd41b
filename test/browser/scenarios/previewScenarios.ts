import type { Scenario } from './types';

export const visitPreviewReports: Scenario = async (app, inspectState) => {
  await inspectState('welcome');
  await app.pressButton('Try preview');
  await app.expectText('Preview with sample data');
  await inspectState('dashboard');
  await app.scrollDown(2000);
  await inspectState('dashboard-games');
  await app.pressButton('Add game');
  await inspectState('leave-preview-dialog');
  await app.pressButton('Stay in preview');

  await app.pressButton(/^Lantern Vale/);
  await inspectState('wishlist');
  await app.pressTab('Sales');
  await inspectState('sales');
  await app.getControl('img', /^Bar chart/).click();
  await inspectState('sales-tooltip');
  await app.scrollDown(700);
  await inspectState('sales-table');
  await app.pressButton(/^Estimated payout/);
  await inspectState('explanation');
  await app.pressButton('Got it');
  await app.pressTab('90D');
  await inspectState('sales-90-days');
  await app.pressButton('Breakdown');
  await app.expectText('United States');
  await inspectState('breakdown');
  await app.chooseOption('Package');
  await app.pressButton(/^Date range/);
  await app.pressTab('Custom');
  await app.pickDate('From', '2026-12-24');
  await inspectState('breakdown-range');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressTab('Store');
  await inspectState('store');
  await app.pressTab('News');
  await inspectState('news');
  await app.pressButton('More');
  await inspectState('game-menu');
  await app.closeSheet();
  await app.pressButton('Back');

  await app.pressButton(/^Saltwind Couriers/);
  await app.pressTab('30D');
  await inspectState('unreleased-wishlist');
  await app.pressTab('Sales');
  await inspectState('unreleased-sales');
  await app.pressTab('Store');
  await inspectState('unreleased-store');
};

export const visitPreviewTabs: Scenario = async (app, inspectState) => {
  await app.pressButton('Try preview');
  await app.pressTab('Compare');
  await inspectState('compare');
  await app.pressTab('Complete days');
  await app.scrollDown(620);
  await inspectState('compare-sales');
  await app.pressTab('Events');
  await inspectState('events');
  await app.pressButton(/^Cozy Games Festival/);
  await inspectState('event-sheet');
  await app.closeSheet();
  await app.pressButton(/^Game:/);
  await inspectState('game-picker');
  await app.chooseOption('Saltwind Couriers');
  await inspectState('overlapping-events');
  await app.pressTab('Goals');
  await inspectState('goals');
  await app.pressButton(/^Net sales/);
  await inspectState('goal-sheet');
  await app.closeSheet();
  await app.pressTab('Settings');
  await inspectState('settings');
  for (const label of [
    'Plan',
    'Games',
    'Alerts',
    'Widgets',
    'Export CSV',
    'Check history',
    'Time zones',
    'Privacy',
  ]) {
    await app.openSetting(label);
    await inspectState(label.toLowerCase().replace(' ', '-'));
    await app.pressButton(/^(Back|Close)$/);
  }
};
