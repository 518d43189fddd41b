import sumBy from 'lodash/sumBy';

/** The fractional part of the golden ratio, which spreads offsets evenly. */
const OFFSET_STEP = 0.618034;

/**
 * Splits `total` into integers that follow the weights and sum to `total`.
 * `seed` varies the rounding, so that small totals reach different items.
 */
export function distributeCount(
  total: number,
  items: readonly { weight: number }[],
  seed: number,
): number[] {
  const weightSum = sumBy(items, 'weight');
  const offset = Math.abs(seed * OFFSET_STEP) % 1;
  let cumulativeWeight = 0;
  let assignedCount = 0;
  return items.map(({ weight }) => {
    cumulativeWeight += weight;
    const count =
      Math.floor((total * cumulativeWeight) / weightSum + offset) -
      assignedCount;
    assignedCount += count;
    return count;
  });
}
