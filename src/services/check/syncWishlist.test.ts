import { createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';

it('fetches a partial Monday again on Friday', async () => {
  const phone = await createConnectedPhone({ time: '2027-01-04T12:00:00Z' });
  phone.account.setWishlist('2027-01-04', [{ adds: 5 }]);
  await phone.runCheck();
  phone.account.setWishlist('2027-01-04', [{ adds: 40 }]);
  phone.clock.advanceDays(4);

  await phone.runCheck();

  expect(phone.getFigure('wishlist_adds', '2027-01-04')).toBe(40);
});

it('leaves today unpublished when its body has only app_min_date', async () => {
  const phone = await createConnectedPhone();
  phone.account.setWishlist('2027-01-08', [{ adds: 12 }]);

  await phone.runCheck();

  expect(phone.getFigure('wishlist_adds', '2027-01-08')).toBe(12);
  expect(phone.getFigure('wishlist_adds', '2027-01-09')).toBe('unpublished');
});

it('distinguishes a day without activity from a day that failed', async () => {
  const phone = await createConnectedPhone();
  phone.account.setWishlist('2027-01-01', [{ adds: 5 }]);
  phone.account.setWishlist('2027-01-04', [{ adds: 3 }]);
  phone.valve.setFault(FAULT_RESPONSES.serverError, {
    params: { date: '2027-01-03' },
  });

  await phone.runCheck();

  const dates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
  expect(dates.map(date => phone.getFigure('wishlist_adds', date))).toEqual([
    5,
    0,
    'notLoaded',
    3,
  ]);
});

it('requests the 90 GMT days that end today, while the Pacific date is earlier', async () => {
  const phone = await createConnectedPhone({ time: '2027-01-09T07:30:00Z' });

  await phone.runCheck();

  const dates = phone.valve
    .listRequests('GetAppWishlistReporting')
    .map(({ params }) => params.date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    90,
    '2027-01-09',
    '2026-10-12',
  ]);
});

it('requests no day before app_min_date', async () => {
  const phone = await createConnectedPhone();
  phone.account.setApp(APP_ID, { firstWishlistDate: '2027-01-01' });

  await phone.runCheck();

  expect(phone.valve.listRequests('GetAppWishlistReporting')).toHaveLength(9);
});

describe('a tracked game that the key cannot read', () => {
  async function createCheckedPhone() {
    const phone = await createConnectedPhone();
    phone.account.removeApp(APP_ID);
    // Valve omits the game's rows while the key cannot read it.
    phone.account.setSales('2027-01-05', [{ grossUsd: 10 }]);
    phone.valve.setFault(
      { status: 200, body: { response: { max_id: '0' } } },
      { method: 'GetDetailedSales' },
    );
    await phone.runCheck();
    phone.valve.clearFault();
    return phone;
  }

  it('is marked, and has no zero days', async () => {
    const phone = await createCheckedPhone();

    expect(phone.data.dailyTotals[APP_ID]?.isOutsideAccount).toBe(true);
    expect(phone.getFigure('wishlist_adds', '2027-01-05')).toBe('notLoaded');
    expect(phone.getFigure('net_usd', '2027-01-05')).toBe('notLoaded');
  });

  it('is skipped after the requests that were in flight', async () => {
    const phone = await createCheckedPhone();

    expect(
      phone.valve.listRequests('GetAppWishlistReporting').length,
    ).toBeLessThanOrEqual(4);
  });

  it('has no $0 days after the check that finds it readable again', async () => {
    const phone = await createCheckedPhone();
    phone.account.setApp(APP_ID);

    await phone.runCheck();

    expect(phone.data.dailyTotals[APP_ID]?.isOutsideAccount).toBe(false);
    expect(phone.getFigure('net_usd', '2027-01-05')).toBe('notLoaded');
  });

  it('has its sales backfilled by the check after that', async () => {
    const phone = await createCheckedPhone();
    phone.account.setApp(APP_ID);
    await phone.runCheck();

    await phone.runCheck();

    expect(phone.getFigure('net_usd', '2027-01-05')).toBe(10);
  });
});
