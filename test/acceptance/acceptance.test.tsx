import { screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/config/durations';
import { setBackgroundEnabled } from '../../src/store/thunks/alerts';
import {
  getControl,
  openSetting,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
  setSwitch,
  settleApp,
  typeText,
} from '../appDriver';
import { createConnectedPhone } from '../TestPhone';
import { FAULT_RESPONSES } from '../valve/faults';

describe('acceptance checks', () => {
  it('1. shows sample games and the preview banner without any request', async () => {
    const phone = await renderApp();

    await pressButton('Try preview');

    expect(screen.getByText('Preview with sample data')).toBeVisible();
    expect(screen.getByText('Lantern Vale')).toBeVisible();
    expect(phone.valve.requests).toEqual([]);
    expect(phone.services.billing.calledMethods).toEqual([]);
  });

  it('2. shows an error for an invalid key and leaves the keychain empty', async () => {
    const phone = await renderApp();
    await pressButton('Connect key');
    await typeText('Financial API key', '0'.repeat(32));

    await pressButton('Verify');

    expect(screen.getByText(/^Valve rejected this key/)).toBeVisible();
    expect(phone.services.keychain.apiKey).toBeNull();
  });

  it('3. opens the Paywall for a second game on the free plan', async () => {
    await renderApp(await createConnectedPhone());

    await pressButton('Add game');

    expect(screen.getByText('Launchtally Pro')).toBeVisible();
    expect(screen.getByText('$39.99 / year')).toBeVisible();
  });

  it('4. shows wishlist days and records an ok run after Check now', async () => {
    const phone = await renderApp(await createConnectedPhone());
    phone.account.setWishlist('2027-01-08', [{ adds: 12, deletes: 2 }]);

    await pressButton('Check now');
    await pressButton('First Game');

    expect(
      screen.getByLabelText(
        'Jan 8: Adds 12, Removals 2, Purchases 0, Gifts 0, Net +10',
      ),
    ).toBeVisible();
    expect(phone.data.checkRuns[0].status).toBe('ok');
  });

  it('5. shows cached data and disables Check now while offline', async () => {
    const phone = await createConnectedPhone();
    phone.account.setSales('2027-01-08', [{ grossUsd: 25 }]);
    await phone.runCheck();
    phone.clock.advanceTime(2 * HOUR_MS);
    phone.services.network.setOffline(true);

    await renderApp(phone);

    expect(screen.getByTestId('lead-figure')).toHaveTextContent('$25');
    expect(
      screen.getByText('Offline — last checked 2 hours ago'),
    ).toBeVisible();
    expect(getControl('button', 'Check now')).toBeDisabled();
  });

  it('6. deletes rows dated 91 days ago during a check', async () => {
    const phone = await createConnectedPhone();
    phone.account.setSales('2027-01-09', [{ grossUsd: 10 }]);
    phone.account.setWishlist('2027-01-09', [{ adds: 5 }]);
    await phone.runCheck();
    phone.clock.advanceDays(91);
    await renderApp(phone);
    expect(JSON.stringify(phone.storage.getEntries())).toContain('2027-01-09');

    await pressButton('Check now');

    expect(JSON.stringify(phone.storage.getEntries())).not.toContain(
      '2027-01-09',
    );
  });

  it('7. marks a festival on the 7-day chart until it is deleted', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setWishlist('2027-01-06', [{ adds: 40 }]);
    await phone.runCheck();
    await renderApp(phone);

    await openTab('Events');
    await pressButton('Add event');
    await pressControl('radio', 'Festival');
    await typeText('Title', 'Winter Fest');
    await pickDate('Date', '2027-01-06');
    await pressButton('Save event');
    await openTab('Dashboard');
    await pressButton('First Game');
    expect(screen.getByTestId('event-marker')).toBeVisible();
    expect(screen.getByText('Jan 6 · Winter Fest')).toBeVisible();

    await pressButton('More');
    await pressButton('Events');
    await pressButton('Winter Fest');
    await pressButton('Delete');
    await pressButton('Delete event');
    await openTab('Dashboard');
    await pressButton('First Game');
    expect(getControl('img', /^Bar chart/)).toBeVisible();
    expect(screen.queryByTestId('event-marker')).toBeNull();
  });

  it('8. posts one alert for two background checks on the same GMT day', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
    await openSetting('Alerts');
    await setSwitch('Background checks', true);
    await pressButton('First Game');
    await typeText('Alert threshold', '100');
    await pressButton('Save');

    await settleApp(phone.services.scheduler.task);
    phone.clock.advanceTime(2 * HOUR_MS);
    await settleApp(phone.services.scheduler.task);

    expect(phone.data.checkRuns.map(run => run.kind)).toEqual([
      'background',
      'background',
    ]);
    expect(phone.services.notifications.deliveredAlerts).toMatchObject([
      {
        title: 'First Game',
        body: '120 wishlist adds on Jan 9 (GMT). Your alert is set at 100.',
      },
    ]);
  });

  it('9. compares 50 adds with a prior week of 0 as "—" and +50', async () => {
    const phone = await createConnectedPhone();
    phone.account.setWishlist('2027-01-07', [{ adds: 50 }]);
    await phone.runCheck();
    await renderApp(phone);

    await openTab('Compare');

    const addsRow = within(screen.getByTestId('comparison-Adds'));
    expect(addsRow.getByText('—')).toBeVisible();
    expect(addsRow.getByText('+50')).toBeVisible();
  });

  it('10. shares a CSV of 7 days of sales that matches the table', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setSales('2027-01-09', [{ units: 2, grossUsd: 40 }]);
    phone.account.setSales('2027-01-08', [
      { units: 5, returnedUnits: 1, grossUsd: 100, returnsUsd: 10, taxUsd: 8 },
    ]);
    await phone.runCheck();
    await renderApp(phone);
    await pressButton('First Game');
    await pressControl('tab', 'Sales');
    const tableRows = screen
      .getAllByLabelText(/: Units/)
      .map(row => row.props['aria-label']);

    await pressButton('More');
    await pressButton('Export CSV');
    await pressButton('Share CSV');

    expect(tableRows).toEqual([
      'Today: Units 2, Gross $40.00, Net $40.00, Returns $0.00, Taxes $0.00',
      'Jan 8: Units 5, Gross $100.00, Net $82.00, Returns $10.00, Taxes $8.00',
      ...[7, 6, 5, 4, 3].map(
        day =>
          `Jan ${day}: Units 0, Gross $0.00, Net $0.00, Returns $0.00, Taxes $0.00`,
      ),
    ]);
    expect(phone.services.fileSharing.files[0].text.split('\r\n')).toEqual([
      '\uFEFFdate_pt,app_id,game,gross_usd,returns_usd,tax_usd,net_usd,units_sold,units_returned,units_discounted,key_activations',
      '2027-01-09,440,First Game,40.00,0.00,0.00,40.00,2,0,0,0',
      '2027-01-08,440,First Game,100.00,10.00,8.00,82.00,5,1,0,0',
      ...[7, 6, 5, 4, 3].map(
        day => `2027-01-0${day},440,First Game,0.00,0.00,0.00,0.00,0,0,0,0`,
      ),
      '',
    ]);
  });

  it('11. shows the invalid-key banner and stops background checks after a 403', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    await phone.dispatch(setBackgroundEnabled(true));
    await renderApp(phone);
    expect(phone.services.scheduler.task).not.toBeNull();
    phone.valve.getFault = () => FAULT_RESPONSES.forbidden;

    await pressButton('Check now');

    expect(
      screen.getByText('Valve rejected your key. Background checks are off.'),
    ).toBeVisible();
    expect(phone.data.settings.backgroundEnabled).toBe(false);
    expect(phone.services.scheduler.task).toBeNull();
  });

  it('12. returns to Welcome with no games and no key after Delete all data', async () => {
    const phone = await createConnectedPhone();
    await phone.runCheck();
    await renderApp(phone);

    await openSetting('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText('Try preview')).toBeVisible();
    expect(phone.storage.getEntries()).toEqual({});
    expect(phone.services.keychain.apiKey).toBeNull();
  });
});
