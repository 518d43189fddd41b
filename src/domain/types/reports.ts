import type { IsoDate, Money, Timestamp } from './primitives';

export interface WishlistTotals {
  adds: number;
  removes: number;
  purchases: number;
  gifts: number;
}

export interface CountryWishlistTotals extends WishlistTotals {
  countryCode: string;
}

export interface LanguageWishlistTotals extends WishlistTotals {
  /** Steam's API code in lower case, such as `schinese`. */
  languageCode: string;
}

/** Three views of one game's wishlist activity on one GMT day. */
export interface WishlistDetails {
  countries: CountryWishlistTotals[];
  languages: LanguageWishlistTotals[];
  /** Covers only players with a platform preference, so the sum is below `adds`. */
  platformAdds: { windows: number; mac: number; linux: number };
}

export interface WishlistDay {
  totals: WishlistTotals;
  details: WishlistDetails;
}

export type SalesCategory = 'package' | 'inGame' | 'activation';

/** One line of a sales report. Its storage key holds the App ID and the date. */
export interface SalesRow {
  category: SalesCategory;
  packageId: number | null;
  bundleId: number | null;
  /** Empty when Valve sends none. */
  countryCode: string;
  /** Empty when Valve sends none, as for in-game purchases. */
  platform: string;
  discountPct: number | null;
  /** Valve's `additional_revenue_share_tier`. */
  shareTier: number;
  /** Packages, in-game items or activations, depending on `category`. */
  unitsGross: number;
  /** Positive for a return. */
  unitsReturned: number;
  grossUsd: Money;
  /** Positive for a return. */
  returnsUsd: Money;
  taxUsd: Money;
  netUsd: Money;
}

export interface SalesTotals {
  grossUsd: Money;
  /** Positive for a return. */
  returnsUsd: Money;
  taxUsd: Money;
  netUsd: Money;
  /** Store packages only, as are `unitsReturned` and `unitsDiscounted`. */
  unitsSold: number;
  unitsReturned: number;
  unitsDiscounted: number;
  /** Sum of `discountPct` over every discounted unit. */
  discountPctSum: number;
  keyActivations: number;
  /** The part of `netUsd` in revenue share tier 1. */
  tier1NetUsd: Money;
  /** The part of `netUsd` in revenue share tier 2. */
  tier2NetUsd: Money;
}

export interface StoredDay<Totals> {
  totals: Totals;
  /** Start time of the request; 0 marks a day that must be fetched again. */
  fetchedAt: Timestamp;
  /** The day's rows in a detailed export. */
  rowCount: number;
}

/**
 * One game's stored days of one report. Each array has one cell for each of a run
 * of consecutive days. A table has the same form in memory and in storage.
 */
export interface DayTable<Totals> {
  /** The day at index 0, in days since 1970-01-01. */
  startEpochDay: number;
  /** Null for a day that is not stored. */
  fetchedAt: (Timestamp | null)[];
  /** Null for a day without a report. */
  rowCount: (number | null)[];
  /** Zero for a day without a report. */
  totals: Record<keyof Totals, number[]>;
}

/** The wishlist balance at the end of `throughDate`. */
export interface BalanceCheckpoint {
  balance: number;
  throughDate: IsoDate;
  source: 'reports' | 'user';
}

export interface WishlistHistory {
  /** A fetched day is stored even if Valve sent no report for it. */
  days: DayTable<WishlistTotals>;
  /** Valve's `app_min_date`: the first day with wishlist data. */
  firstDate: IsoDate | null;
  balanceCheckpoint: BalanceCheckpoint | null;
}

/** The state of a game's sales after its last changed-dates request. */
export interface SalesSyncState {
  highWatermark: string;
  changedDatesFetchedAt: Timestamp;
  /** Earlier dates were never fetched or have been pruned. */
  startDate: IsoDate;
  /** Dates that Valve reported as changed and that are not stored yet. */
  pendingSalesDates: IsoDate[];
}

export interface SalesHistory {
  /** A day without rows for the game is not stored. */
  days: DayTable<SalesTotals>;
  syncState: SalesSyncState | null;
}

/** Everything that screens need of one game's reports without reading rows. */
export interface DailyTotals {
  wishlist: WishlistHistory;
  sales: SalesHistory;
  /** The last wishlist request found that the key cannot read this game. */
  isOutsideAccount: boolean;
}

export type TotalsByAppId = ReadonlyMap<number, DailyTotals>;

/** A reported day is `complete` if it was fetched or confirmed after it ended. */
export type DayState = 'complete' | 'partial' | 'unpublished' | 'notLoaded';

/** A day as screens show it. Only a `reported` day has a value. */
export type ReportDay<Value> =
  | { date: IsoDate; status: 'reported'; value: Value; isComplete: boolean }
  | { date: IsoDate; status: 'unpublished' | 'notLoaded' };

export type ReportedDay<Value> = Extract<
  ReportDay<Value>,
  { status: 'reported' }
>;

export interface DimensionLabels {
  countries: Record<string, { name: string; region: string }>;
  packages: Record<number, string>;
}
