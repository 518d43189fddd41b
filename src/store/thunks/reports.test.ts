import times from 'lodash/times';
import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import type { Grouping } from '../../domain/breakdown';
import { applySalesDay } from '../../domain/dailyTotalsUpdates';
import { ZERO_SALES_TOTALS } from '../../domain/salesTotals';
import { updateDailyTotals } from '../../domain/storedData';
import { renameGame } from './games';
import { createCsv, loadBreakdown, shareCsv } from './reports';

const DATE = '2027-01-05';
const range = { startDate: DATE, endDate: DATE };

async function listBreakdown(phone: TestPhone, grouping: Grouping) {
  const rows = await phone.dispatch(
    loadBreakdown({ game: phone.data.games[0]!, range, grouping }),
  );
  return rows.map(({ label, value }) => [label, value]);
}

describe('loadBreakdown', () => {
  it('has no row for a country that a restatement deleted', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setSales(DATE, [
      { countryCode: 'US', grossUsd: 10 },
      { countryCode: 'DE', grossUsd: 5 },
    ]);
    await phone.runCheck();
    phone.account.setSales(DATE, [{ countryCode: 'US', grossUsd: 10 }]);
    await phone.runCheck();

    const rows = await listBreakdown(phone, {
      report: 'sales',
      dimension: 'country',
      metricId: 'net_usd',
    });

    expect(rows).toEqual([['United States', 100_000]]);
    expect(phone.getFigure('net_usd', DATE)).toBe(10);
  });

  it('names each package of one primary_appid', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setSales(
      DATE,
      [10, 4, 1].map((units, packageIndex) => ({ units, packageIndex })),
    );
    await phone.runCheck();

    const rows = await listBreakdown(phone, {
      report: 'sales',
      dimension: 'package',
      metricId: 'units',
    });

    expect(rows).toEqual([
      ['First Game', 10],
      ['First Game DLC 1', 4],
      ['First Game DLC 2', 1],
    ]);
  });

  it('puts the adds without a platform preference in Other', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setWishlist(DATE, [{ adds: 100 }]);
    await phone.runCheck();

    const rows = await listBreakdown(phone, {
      report: 'wishlist',
      dimension: 'platform',
      metricId: 'wishlist_adds',
    });

    expect(rows).toEqual([
      ['Windows', 50],
      ['Mac', 10],
      ['Linux', 5],
      ['Other', 35],
    ]);
  });
});

describe('createCsv', () => {
  it('keeps a formula-like name as text and a negative amount as a number', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    await phone.dispatch(renameGame(APP_ID, '=1+1, "Ω"'));
    phone.account.setSales(DATE, [
      { units: 0, grossUsd: 0, returnedUnits: 1, returnsUsd: 19.99 },
    ]);
    await phone.runCheck();

    const chunks = await phone.dispatch(
      createCsv({ type: 'salesByDay', games: phone.data.games, range }),
    );

    expect(chunks.join('')).toBe(
      '\uFEFFdate_pt,app_id,game,gross_usd,returns_usd,tax_usd,net_usd,units_sold,units_returned,units_discounted,key_activations\r\n' +
        '2027-01-05,440,"\'=1+1, ""Ω""",0.00,19.99,0.00,-19.99,0,1,0,0\r\n',
    );
  });

  it('writes one row per reported day and game, newest first', async () => {
    const phone = await createConnectedPhone({
      appIds: [APP_ID, OTHER_APP_ID],
    });
    phone.account.setWishlist('2027-01-08', [{ adds: 12 }]);
    await phone.runCheck();

    const chunks = await phone.dispatch(
      createCsv({
        type: 'wishlistByDay',
        games: phone.data.games,
        range: { startDate: '2027-01-07', endDate: '2027-01-09' },
      }),
    );

    expect(chunks.join('').split('\r\n').slice(1, -1)).toEqual([
      '2027-01-08,440,First Game,12,0,0,0,12',
      '2027-01-07,440,First Game,0,0,0,0,0',
      '2027-01-07,570,Second Game,0,0,0,0,0',
    ]);
  });
});

describe('shareCsv', () => {
  it('replaces the file of the previous export', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    const { games } = phone.data;
    await phone.dispatch(shareCsv({ type: 'wishlistByDay', games, range }));

    await phone.dispatch(shareCsv({ type: 'salesByDay', games, range }));

    expect(phone.services.fileSharing.files).toMatchObject([
      { fileName: 'first-game_sales-by-day_2027-01-05_2027-01-05.csv' },
    ]);
  });

  it('refuses 250,001 rows before it reads any', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    const day = { totals: ZERO_SALES_TOTALS, fetchedAt: 0, rowCount: 250_001 };
    await phone.dispatch((_dispatch, _getState, { database }) =>
      database.updateData(data =>
        updateDailyTotals(data, [APP_ID], totals =>
          applySalesDay(totals, DATE, day),
        ),
      ),
    );
    const getMany = jest.spyOn(phone.storage, 'getMany');

    const result = phone.dispatch(
      shareCsv({ type: 'salesInDetail', games: phone.data.games, range }),
    );

    await expect(result).rejects.toHaveProperty('code', 'exportRowLimit');
    expect(getMany).not.toHaveBeenCalled();
  });

  it('shares no file after an abort', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.account.setSales(
      DATE,
      times(1000, () => ({})),
    );
    await phone.runCheck();
    const controller = new AbortController();

    const result = phone.dispatch(
      shareCsv(
        { type: 'salesInDetail', games: phone.data.games, range },
        { signal: controller.signal, onProgress: () => controller.abort() },
      ),
    );

    await expect(result).rejects.toHaveProperty('code', 'cancelled');
    expect(phone.services.fileSharing.files).toEqual([]);
  });
});
