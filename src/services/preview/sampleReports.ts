import { MONEY_PER_CENT } from '../../domain/money';
import type {
  DimensionLabels,
  SalesRow,
  WishlistDay,
} from '../../domain/types';
import { distributeCount } from './distributeCount';
import sample from './sample.json';

export type SampleGame = (typeof sample.games)[number];

export interface SampleDay {
  /** The index into a game's daily lists. */
  daysAgo: number;
  isInProgress: boolean;
}

const PLATFORMS = [
  { name: 'Windows', weight: 88 },
  { name: 'Mac', weight: 7 },
  { name: 'Linux', weight: 5 },
];
const IN_PROGRESS_FRACTION = 0.45;
const REMOVES_PER_ADD = 0.11;
const PURCHASES_PER_UNIT = 0.19;
const GIFTS_PER_UNIT = 0.007;
const PLATFORM_PREFERENCE_RATE = 0.7;
const RETURN_RATE = 0.08;

export const SAMPLE_LABELS: DimensionLabels = {
  countries: Object.fromEntries(
    sample.countries.map(({ code, name, region }) => [code, { name, region }]),
  ),
  packages: Object.fromEntries(
    sample.games
      .flatMap(game => game.packages)
      .map(({ id, name }) => [id, name]),
  ),
};

function getDailyCount(
  counts: number[],
  { daysAgo, isInProgress }: SampleDay,
): number {
  return Math.round(
    (counts[daysAgo] ?? 0) * (isInProgress ? IN_PROGRESS_FRACTION : 1),
  );
}

/** A share of `count` that varies by up to a fifth from day to day. */
function scaleCount(
  count: number,
  rate: number,
  { daysAgo }: SampleDay,
): number {
  return Math.round(count * rate * (1 + Math.sin(daysAgo / rate) / 5));
}

export function buildSampleWishlistDay(
  game: SampleGame,
  day: SampleDay,
): WishlistDay | null {
  const adds = getDailyCount(game.dailyAdds, day);
  if (adds === 0) {
    return null;
  }
  const units = getDailyCount(game.dailyUnits, day);
  const totals = {
    adds,
    removes: scaleCount(adds, REMOVES_PER_ADD, day),
    purchases: scaleCount(units, PURCHASES_PER_UNIT, day),
    gifts: scaleCount(units, GIFTS_PER_UNIT, day),
  };
  const splitByCountry = (count: number): number[] =>
    distributeCount(count, sample.countries, day.daysAgo);
  const addCounts = splitByCountry(totals.adds);
  const removeCounts = splitByCountry(totals.removes);
  const purchaseCounts = splitByCountry(totals.purchases);
  const giftCounts = splitByCountry(totals.gifts);
  const rows = sample.countries.map((country, index) => ({
    countryCode: country.code,
    languageCode: country.language,
    adds: addCounts[index] ?? 0,
    removes: removeCounts[index] ?? 0,
    purchases: purchaseCounts[index] ?? 0,
    gifts: giftCounts[index] ?? 0,
  }));
  const [windows = 0, mac = 0, linux = 0] = distributeCount(
    scaleCount(adds, PLATFORM_PREFERENCE_RATE, day),
    PLATFORMS,
    day.daysAgo,
  );
  return {
    totals,
    details: {
      countries: rows,
      languages: rows,
      platformAdds: { windows, mac, linux },
    },
  };
}

export function buildSampleSalesRows(
  game: SampleGame,
  day: SampleDay,
): SalesRow[] {
  const lines = game.packages.flatMap(item =>
    sample.countries.flatMap(country =>
      PLATFORMS.map(platform => ({
        item,
        country,
        platform,
        weight: item.weight * country.weight * platform.weight,
      })),
    ),
  );
  const units = getDailyCount(game.dailyUnits, day);
  const soldCounts = distributeCount(units, lines, day.daysAgo);
  const returnedCounts = distributeCount(
    scaleCount(units, RETURN_RATE, day),
    lines,
    day.daysAgo,
  );
  const discountPct =
    game.discount && day.daysAgo <= game.discount.startDaysAgo
      ? game.discount.pct
      : 0;

  return lines
    .map(({ item, country, platform }, index): SalesRow => {
      const unitsGross = soldCounts[index] ?? 0;
      const unitsReturned = returnedCounts[index] ?? 0;
      const unitPrice =
        Math.round(
          item.priceCents * (country.pricePct / 100) * (1 - discountPct / 100),
        ) * MONEY_PER_CENT;
      const usdAfterReturns = (unitsGross - unitsReturned) * unitPrice;
      const taxUsd = Math.round(
        (usdAfterReturns * country.taxPct) / (100 + country.taxPct),
      );
      return {
        category: 'package',
        packageId: item.id,
        bundleId: null,
        countryCode: country.code,
        platform: platform.name,
        discountPct: discountPct || null,
        shareTier: 0,
        unitsGross,
        unitsReturned,
        grossUsd: unitsGross * unitPrice,
        returnsUsd: unitsReturned * unitPrice,
        taxUsd,
        netUsd: usdAfterReturns - taxUsd,
      };
    })
    .filter(row => row.unitsGross + row.unitsReturned > 0);
}
