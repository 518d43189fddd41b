import type { Timestamp } from './primitives';

export type ReleaseState = 'released' | 'coming_soon' | 'unknown';

export interface StorePrice {
  currency: string;
  priceCents: number;
  /** The price before `discountPct`. */
  listPriceCents: number;
  discountPct: number;
}

/** A game's public store page. */
export interface StoreListing {
  name: string;
  isDlc: boolean;
  isFree: boolean;
  headerImageUrl: string | null;
  releaseState: ReleaseState;
  /** Valve's free text, such as `Sep 17, 2026` or `Q2 2027`; may be empty. */
  releaseDateText: string;
  price: StorePrice | null;
}

export interface ReviewSummary {
  reviewScoreDesc: string;
  positive: number;
  negative: number;
}

export interface NewsItem {
  gid: string;
  title: string;
  url: string;
  publishedAt: Timestamp;
}

export interface Fetched<Value> {
  value: Value;
  fetchedAt: Timestamp;
}

/**
 * The latest answer of each public call. A field is absent until its call has
 * succeeded once; a null `value` means that Steam has none for the game.
 */
export interface StoreSnapshot {
  listing?: Fetched<StoreListing | null>;
  reviews?: Fetched<ReviewSummary | null>;
  currentPlayers?: Fetched<number | null>;
  news?: Fetched<NewsItem[]>;
}
