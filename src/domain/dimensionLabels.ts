import type { DimensionLabels, SalesCategory } from './types';

export const EMPTY_LABELS: DimensionLabels = { countries: {}, packages: {} };

/** The label of everything that no listed row covers. */
export const OTHER_LABEL = 'Other';

function containsLabels(
  known: DimensionLabels,
  { countries, packages }: DimensionLabels,
): boolean {
  return (
    Object.keys(countries).every(
      code =>
        known.countries[code]?.name === countries[code]?.name &&
        known.countries[code]?.region === countries[code]?.region,
    ) &&
    Object.keys(packages)
      .map(Number)
      .every(id => known.packages[id] === packages[id])
  );
}

/** Returns `known` itself when `received` adds nothing, so that no write follows. */
export function mergeLabels(
  known: DimensionLabels,
  received: DimensionLabels,
): DimensionLabels {
  return containsLabels(known, received)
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

/** `packageKey` is a row's package ID, or its category if it has no package. */
export function getPackageName(
  labels: DimensionLabels,
  packageKey: number | SalesCategory,
): string {
  if (typeof packageKey === 'number') {
    return labels.packages[packageKey] || `Package ${packageKey}`;
  }
  return packageKey === 'inGame' ? 'In-game purchases' : OTHER_LABEL;
}
