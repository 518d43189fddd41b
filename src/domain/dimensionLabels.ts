import isEqual from 'lodash/isEqual';
import type { DimensionLabels, SalesRow } from './types';

export const EMPTY_LABELS: DimensionLabels = { countries: {}, packages: {} };

/** The label of everything that no listed row covers. */
export const OTHER_LABEL = 'Other';

function containsEntries<Value>(
  known: Record<string, Value>,
  received: Record<string, Value>,
): boolean {
  return Object.keys(received).every(id => isEqual(known[id], received[id]));
}

/** Returns `known` itself when `received` adds nothing, so that no write follows. */
export function mergeLabels(
  known: DimensionLabels,
  received: DimensionLabels,
): DimensionLabels {
  const isUnchanged =
    containsEntries(known.countries, received.countries) &&
    containsEntries(known.packages, received.packages);
  return isUnchanged
    ? known
    : {
        countries: { ...known.countries, ...received.countries },
        packages: { ...known.packages, ...received.packages },
      };
}

export function getCountryName(
  labels: DimensionLabels,
  countryCode: string,
): string {
  return labels.countries[countryCode]?.name || countryCode || OTHER_LABEL;
}

export function getRegionName(
  labels: DimensionLabels,
  countryCode: string,
): string {
  return labels.countries[countryCode]?.region || OTHER_LABEL;
}

export function getPackageName(
  labels: DimensionLabels,
  { packageId, category }: SalesRow,
): string {
  if (packageId === null) {
    return category === 'inGame' ? 'In-game purchases' : OTHER_LABEL;
  }
  return labels.packages[packageId] || `Package ${packageId}`;
}
