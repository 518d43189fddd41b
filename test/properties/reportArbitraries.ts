import fc from 'fast-check';
import type { SalesLineOptions } from '../valve/buildSalesLine';
import { APP_ID, OTHER_APP_ID } from '../valve/ScriptedAccount';
import type { FakeWishlistLine } from '../valve/types';

export const THIRD_APP_ID = 730;

export const appIdArbitrary = fc.constantFrom(
  APP_ID,
  OTHER_APP_ID,
  THIRD_APP_ID,
);

const countArbitrary = fc.nat(500);
const usdArbitrary = fc.nat(99_999_999).map(amount => amount / 10_000);
const countryCodeArbitrary = fc.constantFrom('US', 'DE', 'KR', 'XC', 'ZZ');

export const salesLinesArbitrary: fc.Arbitrary<SalesLineOptions[]> = fc.array(
  fc.record({
    appId: appIdArbitrary,
    category: fc.constantFrom('package', 'inGame', 'activation'),
    packageIndex: fc.nat(2),
    countryCode: countryCodeArbitrary,
    platform: fc.constantFrom('Windows', 'Mac', 'Future Console'),
    units: countArbitrary,
    returnedUnits: countArbitrary,
    grossUsd: usdArbitrary,
    returnsUsd: usdArbitrary,
    taxUsd: fc
      .integer({ min: -999_999, max: 999_999 })
      .map(amount => amount / 10_000),
    discountPct: fc.constantFrom(0, 25),
  }),
  { maxLength: 6 },
);

export const wishlistLinesArbitrary: fc.Arbitrary<FakeWishlistLine[]> =
  fc.uniqueArray(
    fc.record({
      countryCode: countryCodeArbitrary,
      adds: countArbitrary,
      deletes: countArbitrary,
      purchases: countArbitrary,
      gifts: countArbitrary,
    }),
    { maxLength: 3, selector: line => line.countryCode },
  );
