import times from 'lodash/times';
import { buildSalesLine } from '../../../test/valve/buildSalesLine';
import { createTestClient } from '../../../test/valve/createTestClient';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';

const DATE = '2027-01-08';

it('discards the rows and package names of untracked apps', async () => {
  const { client, account } = createTestClient();
  account.setSales(DATE, [{ appId: OTHER_APP_ID }]);

  const { rowsByAppId, labels } = await client.fetchSales(DATE, [APP_ID]);

  expect([...rowsByAppId]).toEqual([[APP_ID, []]]);
  expect(labels.packages).toEqual({});
});

it('attributes a row by appid when primary_appid is 0', async () => {
  const { client, account } = createTestClient();
  const line = buildSalesLine({ appId: APP_ID, category: 'inGame' });
  account.setRawSales(DATE, [{ ...line, primary_appid: 0 }]);

  const { rowsByAppId } = await client.fetchSales(DATE, [APP_ID]);

  expect(rowsByAppId.get(APP_ID)).toMatchObject([{ category: 'inGame' }]);
});

it('merges the lookup lists of all pages', async () => {
  const { client, account, valve } = createTestClient();
  valve.salesPageSize = 1;
  account.setSales(DATE, [
    { countryCode: 'US' },
    { countryCode: 'DE', packageIndex: 1 },
  ]);

  const { labels } = await client.fetchSales(DATE, [APP_ID]);

  expect(labels).toEqual({
    countries: {
      US: { name: 'United States', region: 'North America' },
      DE: { name: 'Germany', region: 'Western Europe' },
    },
    packages: { 440000: 'First Game', 440001: 'First Game DLC 1' },
  });
});

it('reads a date of 200 pages, the empty last one included', async () => {
  const { client, account, valve } = createTestClient();
  valve.salesPageSize = 1;
  account.setSales(
    DATE,
    times(199, () => ({})),
  );

  const { rowsByAppId } = await client.fetchSales(DATE, [APP_ID]);

  expect(rowsByAppId.get(APP_ID)).toHaveLength(199);
});

it('rejects a response without max_id', async () => {
  const { client, valve } = createTestClient();
  valve.setFault({ status: 200, body: { response: {} } });

  await expect(client.fetchSales(DATE, [APP_ID])).rejects.toHaveProperty(
    'code',
    'malformedResponse',
  );
});

it('stops paging when max_id returns to an earlier cursor', async () => {
  const { client, account, valve } = createTestClient();
  account.setSales(DATE, [{}]);
  valve.setFault(
    { status: 200, body: { response: { max_id: '0' } } },
    { params: { highwatermark_id: '1' } },
  );

  await expect(client.fetchSales(DATE, [APP_ID])).rejects.toHaveProperty(
    'code',
    'malformedResponse',
  );

  expect(valve.requests).toHaveLength(2);
});

it('rejects an amount that is too large to be exact', async () => {
  const { client, account } = createTestClient();
  account.setSales(DATE, [{ grossUsd: 1e15 }]);

  await expect(client.fetchSales(DATE, [APP_ID])).rejects.toHaveProperty(
    'code',
    'malformedResponse',
  );
});

describe('a page of 4,000 rows', () => {
  function createLargePageClient() {
    const testClient = createTestClient();
    testClient.valve.salesPageSize = 4000;
    testClient.account.setSales(
      DATE,
      times(4000, () => ({})),
    );
    return testClient;
  }

  it('is read completely', async () => {
    const { client } = createLargePageClient();

    const { rowsByAppId } = await client.fetchSales(DATE, [APP_ID]);

    expect(rowsByAppId.get(APP_ID)).toHaveLength(4000);
  });

  it('yields to the event loop while it is parsed', async () => {
    const { client, clock, valve } = createLargePageClient();
    valve.latencyMs = 100;
    const waitForDelay = jest.spyOn(clock, 'waitForDelay');

    await client.fetchSales(DATE, [APP_ID]);

    expect(waitForDelay).toHaveBeenCalledWith(0);
  });
});
