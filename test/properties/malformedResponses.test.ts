import fc from 'fast-check';
import set from 'lodash/set';
import { createConnectedPhone, type TestPhone } from '../TestPhone';
import { buildSalesLine } from '../valve/buildSalesLine';
import { APP_ID } from '../valve/ScriptedAccount';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './getRunParameters';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const DATE = '2027-01-09';

/** The bodies that the arbitraries below corrupt. */
const VALID_BODIES: Record<string, string> = {
  GetChangedDatesForPartner: JSON.stringify({
    response: { dates: ['2027/01/09'], result_highwatermark: '9' },
  }),
  GetDetailedSales: JSON.stringify({
    response: {
      max_id: '0',
      results: [buildSalesLine({ appId: APP_ID, grossUsd: 99 })],
    },
  }),
  GetAppWishlistReporting: JSON.stringify({
    response: { app_min_date: DATE, wishlist_summary: { wishlist_adds: 99 } },
  }),
};

const methodArbitrary = fc.constantFrom(...Object.keys(VALID_BODIES));

const unrelatedBodyArbitrary = fc.record({
  method: methodArbitrary,
  body: fc.oneof(fc.string(), fc.json()),
});

const truncatedBodyArbitrary = fc
  .tuple(methodArbitrary, fc.nat())
  .map(([method, length]) => {
    const text = VALID_BODIES[method]!;
    return { method, body: text.slice(0, length % text.length) };
  });

const wrongFieldArbitrary = fc
  .tuple(
    fc.constantFrom(
      ['GetChangedDatesForPartner', 'dates[0]'],
      ['GetChangedDatesForPartner', 'result_highwatermark'],
      ['GetDetailedSales', 'max_id'],
      ['GetDetailedSales', 'results'],
      ['GetDetailedSales', 'results[0]'],
      ['GetDetailedSales', 'results[0].primary_appid'],
      ['GetDetailedSales', 'results[0].gross_units_sold'],
      ['GetDetailedSales', 'results[0].net_sales_usd'],
      ['GetAppWishlistReporting', 'app_min_date'],
      ['GetAppWishlistReporting', 'country_summary'],
      ['GetAppWishlistReporting', 'wishlist_summary'],
      ['GetAppWishlistReporting', 'wishlist_summary.wishlist_adds'],
    ),
    fc.constantFrom<unknown>(null, true, 'NaN', '1,000.00', [null]),
  )
  .map(([[method, path], value]) => ({
    method,
    body: JSON.stringify(
      set(JSON.parse(VALID_BODIES[method]!), `response.${path}`, value),
    ),
  }));

async function createPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone();
  phone.account.setApp(APP_ID, { firstWishlistDate: DATE });
  phone.account.setSales(DATE, [{ grossUsd: 10 }]);
  phone.account.setWishlist(DATE, [{ adds: 5 }]);
  return phone;
}

it('keeps stored reports after any malformed partner response', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        unrelatedBodyArbitrary,
        truncatedBodyArbitrary,
        wrongFieldArbitrary,
      ),
      async ({ method, body }) => {
        const phone = await createPhone();
        await phone.runCheck();
        phone.account.setSales(DATE, [{ grossUsd: 10 }]);
        phone.valve.setFault({ status: 200, body }, { method });

        const run = await phone.runCheck();

        expect(run).toMatchObject({
          status: 'partial',
          error: 'malformedResponse',
        });
        expect(phone.getFigure('net_usd', DATE)).toBe(10);
        expect(phone.getFigure('wishlist_adds', DATE)).toBe(5);
      },
    ),
    getRunParameters(120),
  );
});

it('keeps the store snapshot after any public response that is not JSON', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(200, 302, 403, 404),
      fc.string(),
      async (status, text) => {
        const phone = await createPhone();
        await phone.runCheck();
        const expectedSnapshots = phone.data.storeSnapshots;
        phone.clock.advanceDays(1);
        phone.valve.getFault = ({ params }) =>
          params.key ? undefined : { status, body: `<html>${text}` };

        const run = await phone.runCheck();

        expect(run?.status).toBe('partial');
        expect(phone.data.storeSnapshots).toEqual(expectedSnapshots);
      },
    ),
    getRunParameters(15),
  );
});

it('accepts unknown fields, platforms and countries', async () => {
  const fieldsArbitrary = fc.record({
    platform: fc.string(),
    country_code: fc.string(),
    future_field: fc.jsonValue(),
  });
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async fields => {
      const phone = await createPhone();
      phone.account.setRawSales(DATE, [
        { ...buildSalesLine({ appId: APP_ID, grossUsd: 25 }), ...fields },
      ]);

      const run = await phone.runCheck();
      await phone.restartApp();

      expect(run?.status).toBe('ok');
      expect(phone.getFigure('net_usd', DATE)).toBe(25);
    }),
    getRunParameters(40),
  );
});
