import { calculatePositivePct } from '../domain/reviewLabels';
import type { ReleaseState, StoreSnapshot } from '../domain/types';
import { joinDetails } from './formatText';

/** Null until the store has answered. */
export function describeReleaseState({
  listing,
}: StoreSnapshot): string | null {
  if (!listing?.value) {
    return listing ? 'No public store page' : null;
  }
  const labels: Record<ReleaseState, string | null> = {
    released: 'Released',
    coming_soon: 'Coming soon',
    unknown: null,
  };
  return labels[listing.value.releaseState];
}

/** Such as `Very Positive · 93%`; null without reviews. */
export function describeReviewScore(snapshot: StoreSnapshot): string | null {
  const reviews = snapshot.reviews?.value;
  const positivePct = reviews ? calculatePositivePct(reviews) : null;
  return positivePct === null
    ? null
    : joinDetails(reviews?.reviewScoreDesc, `${positivePct}%`);
}
