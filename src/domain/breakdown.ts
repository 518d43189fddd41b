import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {
  getCountryName,
  getPackageName,
  getRegionName,
  OTHER_LABEL,
} from './dimensionLabels';
import { getLanguageName } from './languageNames';
import {
  SALES_METRICS,
  type SalesMetricId,
  WISHLIST_METRICS,
  type WishlistMetricId,
} from './metrics';
import { listRowValues, type SalesColumns } from './salesColumns';
import type { DimensionLabels, WishlistDetails } from './types';

export const WISHLIST_DIMENSIONS = [
  'country',
  'region',
  'language',
  'platform',
] as const;
export const SALES_DIMENSIONS = [
  'country',
  'region',
  'package',
  'platform',
] as const;

export interface WishlistGrouping {
  report: 'wishlist';
  dimension: (typeof WISHLIST_DIMENSIONS)[number];
  /** Must be `wishlist_adds` for `platform`: Valve splits no other counter by it. */
  metricId: WishlistMetricId;
}

export interface SalesGrouping {
  report: 'sales';
  dimension: (typeof SALES_DIMENSIONS)[number];
  metricId: SalesMetricId;
}

export type Grouping = WishlistGrouping | SalesGrouping;
export type Dimension = Grouping['dimension'];

interface Group {
  /** The country code or package ID; the label for other dimensions. */
  id: string;
  label: string;
  value: number;
}

/** Running sums by group ID. */
export type GroupSums = Map<string, Group>;

export interface BreakdownRow extends Group {
  /** Null when the total is zero or less. */
  sharePct: number | null;
}

function addToGroup(
  sums: GroupSums,
  id: string,
  label: string,
  value: number,
): void {
  const group = sums.get(id);
  if (group) {
    group.value += value;
  } else {
    sums.set(id, { id, label, value });
  }
}

function addToLocation(
  sums: GroupSums,
  dimension: 'country' | 'region',
  labels: DimensionLabels,
  countryCode: string,
  value: number,
): void {
  if (dimension === 'country') {
    addToGroup(sums, countryCode, getCountryName(labels, countryCode), value);
  } else {
    const region = getRegionName(labels, countryCode);
    addToGroup(sums, region, region, value);
  }
}

export function addWishlistDetails(
  sums: GroupSums,
  { dimension, metricId }: WishlistGrouping,
  labels: DimensionLabels,
  { countries, languages, platformAdds }: WishlistDetails,
): void {
  const { getValue } = WISHLIST_METRICS[metricId];
  if (dimension === 'platform') {
    addToGroup(sums, 'Windows', 'Windows', platformAdds.windows);
    addToGroup(sums, 'Mac', 'Mac', platformAdds.mac);
    addToGroup(sums, 'Linux', 'Linux', platformAdds.linux);
  } else if (dimension === 'language') {
    for (const row of languages) {
      const language = getLanguageName(row.languageCode) || OTHER_LABEL;
      addToGroup(sums, language, language, getValue(row));
    }
  } else {
    for (const row of countries) {
      addToLocation(sums, dimension, labels, row.countryCode, getValue(row));
    }
  }
}

function sumByKey<Key>(keys: Key[], values: number[]): Map<Key, number> {
  const subtotals = new Map<Key, number>();
  keys.forEach((key, index) => {
    subtotals.set(key, (subtotals.get(key) ?? 0) + (values[index] ?? 0));
  });
  return subtotals;
}

/** A day has thousands of rows and few keys, so labels are looked up per key. */
export function addSalesRows(
  sums: GroupSums,
  { dimension, metricId }: SalesGrouping,
  labels: DimensionLabels,
  rows: SalesColumns,
): void {
  const values = listRowValues(rows, SALES_METRICS[metricId].field);
  if (dimension === 'platform') {
    sumByKey(rows.platform, values).forEach((value, platform) => {
      const name = platform || OTHER_LABEL;
      addToGroup(sums, name, name, value);
    });
  } else if (dimension === 'package') {
    const packageKeys = rows.category.map(
      (category, index) => rows.packageId[index] ?? category,
    );
    sumByKey(packageKeys, values).forEach((value, packageKey) => {
      const name = getPackageName(labels, packageKey);
      const id = typeof packageKey === 'number' ? String(packageKey) : name;
      addToGroup(sums, id, name, value);
    });
  } else {
    sumByKey(rows.countryCode, values).forEach((value, countryCode) =>
      addToLocation(sums, dimension, labels, countryCode, value),
    );
  }
}

/** Largest first, with any remainder of `total` in a last "Other" row. */
export function listBreakdownRows(
  sums: GroupSums,
  total: number,
): BreakdownRow[] {
  const namedGroups = [...sums.values()].filter(
    group => group.value !== 0 && group.label !== OTHER_LABEL,
  );
  const groups = orderBy(namedGroups, ['value', 'label'], ['desc', 'asc']);
  const remainder = total - sumBy(groups, 'value');
  if (remainder !== 0) {
    groups.push({ id: OTHER_LABEL, label: OTHER_LABEL, value: remainder });
  }
  return groups.map(group => ({
    ...group,
    sharePct: total > 0 ? (group.value * 100) / total : null,
  }));
}
