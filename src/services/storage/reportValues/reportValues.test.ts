import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import type { GenericSchema } from 'valibot';
import { buildDailyTotals, buildSalesRow } from '../../../../test/buildRecords';
import formatOneValues from '../../../../test/fixtures/storageFormat1.json';
import { convertToSalesColumns } from '../../../domain/salesColumns';
import { decodeValue } from '../decodeValue';
import { dailyTotalsSchema } from './dailyTotals';
import { encodeSalesColumns, salesColumnsSchema } from './salesRows';
import {
  encodeWishlistDetails,
  wishlistDetailsSchema,
} from './wishlistDetails';

function decodeModifiedValue(
  json: object,
  schema: GenericSchema,
  path: string,
  value: unknown,
) {
  return decodeValue(JSON.stringify(set(cloneDeep(json), path, value)), schema);
}

describe('daily totals', () => {
  it('are decoded as they were stored', () => {
    const totals = buildDailyTotals({
      wishlist: { '2027-01-05': { adds: 5 }, '2027-01-08': null },
      sales: { '2027-01-07': { netUsd: -19_9900 } },
    });

    expect(decodeValue(JSON.stringify(totals), dailyTotalsSchema)).toEqual(
      totals,
    );
  });

  it.each([
    ['sales.days.totals.netUsd', ['820000']],
    ['sales.days.totals.netUsd', [null]],
    ['sales.days.totals.netUsd', []],
    ['sales.days.totals.netUsd', undefined],
    ['sales.days.fetchedAt', ['yesterday']],
    ['wishlist.days.rowCount', [1]],
    ['wishlist.days.startEpochDay', 0.5],
  ])('are unreadable with %s=%j', (path, value) => {
    const json = formatOneValues['dailyTotals/440'];

    expect(
      decodeModifiedValue(json, dailyTotalsSchema, path, value),
    ).toBeNull();
  });
});

describe('sales rows', () => {
  it('are decoded as they were stored', () => {
    const columns = convertToSalesColumns([
      buildSalesRow({ bundleId: 7, discountPct: 25, netUsd: -19_9900 }),
      buildSalesRow({ category: 'inGame', packageId: null, platform: '' }),
      buildSalesRow({ category: 'activation', unitsGross: 50 }),
    ]);

    expect(
      decodeValue(encodeSalesColumns(columns), salesColumnsSchema),
    ).toEqual(columns);
  });

  it.each([
    ['netUsd', [820000]],
    ['netUsd', [820000, '0']],
    ['countryCode', ['US', 0]],
    ['category', ['P', 'X']],
    ['platform', undefined],
  ])('are unreadable with %s=%j', (path, value) => {
    const json = formatOneValues['sales/440/2027-01-07'];

    expect(
      decodeModifiedValue(json, salesColumnsSchema, path, value),
    ).toBeNull();
  });
});

describe('wishlist details', () => {
  it('are decoded as they were stored', () => {
    const details = {
      countries: [
        { countryCode: 'DE', adds: 50, removes: 5, purchases: 10, gifts: 1 },
        { countryCode: 'US', adds: 4, removes: 3, purchases: 2, gifts: 0 },
      ],
      languages: [],
      platformAdds: { windows: 25, mac: 5, linux: 2 },
    };

    expect(
      decodeValue(encodeWishlistDetails(details), wishlistDetailsSchema),
    ).toEqual(details);
  });

  it.each([
    ['countries.adds', []],
    ['languages.adds', [50, 1]],
    ['languages.gifts', [null]],
  ])('are unreadable with %s=%j', (path, value) => {
    const json = formatOneValues['wishlist/440/2027-01-07'];

    expect(
      decodeModifiedValue(json, wishlistDetailsSchema, path, value),
    ).toBeNull();
  });
});
