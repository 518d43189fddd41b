import findLast from 'lodash/findLast';
import type { ReviewSummary } from './types';

type ReviewCounts = Pick<ReviewSummary, 'positive' | 'negative'>;

export const MIN_MIXED_PCT = 40;
export const MIN_MOSTLY_POSITIVE_PCT = 70;

/** Steam's labels, lowest first. Neither threshold ever decreases. */
const LABEL_THRESHOLDS = [
  { label: 'Mixed', minPositivePct: MIN_MIXED_PCT, minReviewCount: 10 },
  {
    label: 'Mostly Positive',
    minPositivePct: MIN_MOSTLY_POSITIVE_PCT,
    minReviewCount: 10,
  },
  { label: 'Positive', minPositivePct: 80, minReviewCount: 10 },
  { label: 'Very Positive', minPositivePct: 80, minReviewCount: 50 },
  { label: 'Overwhelmingly Positive', minPositivePct: 95, minReviewCount: 500 },
];

interface NextReviewLabel {
  label: string;
  requiredPositiveCount: number;
}

/** Rounded down, as on a store page. Null without reviews. */
export function calculatePositivePct({
  positive,
  negative,
}: ReviewCounts): number | null {
  const reviewCount = positive + negative;
  return reviewCount > 0 ? Math.floor((positive * 100) / reviewCount) : null;
}

/** Assumes that no negative review arrives. Null at the highest label. */
export function findNextReviewLabel({
  positive,
  negative,
}: ReviewCounts): NextReviewLabel | null {
  const reviewCount = positive + negative;
  const unreachedLabels = LABEL_THRESHOLDS.map(
    ({ label, minPositivePct, minReviewCount }) => ({
      label,
      requiredPositiveCount: Math.max(
        minReviewCount - reviewCount,
        // Solves (positive + n) / (reviewCount + n) >= minPositivePct / 100 for n.
        Math.ceil(
          (minPositivePct * reviewCount - 100 * positive) /
            (100 - minPositivePct),
        ),
      ),
    }),
  ).filter(({ requiredPositiveCount }) => requiredPositiveCount > 0);

  // The same reviews can pass several thresholds at once; the highest applies.
  const smallestCount = unreachedLabels[0]?.requiredPositiveCount;
  return (
    findLast(
      unreachedLabels,
      ({ requiredPositiveCount }) => requiredPositiveCount === smallestCount,
    ) ?? null
  );
}
