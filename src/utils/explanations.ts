export interface Explanation {
  title: string;
  text: string;
}

export const EXPLANATIONS = {
  wishlistBalance: {
    title: 'Total wishlists',
    text: 'Adds minus removals, purchases and gifts, summed over every day since this game’s first wishlist.',
  },
  payout: {
    title: 'Estimated payout',
    text: 'Net sales × 70%, or × 75% or 80% for sales in Valve’s higher revenue tiers. It is an estimate, before tax withholding.',
  },
  refundRate: {
    title: 'Refund rate',
    text: 'Units returned ÷ units sold on the same days, so a return can belong to an earlier sale.',
  },
  eventLift: {
    title: 'Event lift',
    text: 'The total over the event’s complete days, minus a typical day for each. A typical day is the median of the 14 days before the event, of which at least 7 must be reported.',
  },
  goalPace: {
    title: 'Goal pace',
    text: 'Your daily average over the last 7 complete days. A goal is on track when that pace reaches the target by its deadline.',
  },
  nextReviewLabel: {
    title: 'Next review label',
    text: 'The positive reviews that would lift this game to Steam’s next label, if no negative review arrived in the meantime.',
  },
} satisfies Record<string, Explanation>;
