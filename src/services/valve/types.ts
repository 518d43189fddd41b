import type {
  DimensionLabels,
  IsoDate,
  NewsItem,
  ReviewSummary,
  SalesRow,
  StoreListing,
  WishlistDay,
} from '../../domain/types';

export interface ChangedDates {
  /** Pacific days without duplicates, not limited to retention. */
  dates: IsoDate[];
  highWatermark: string;
}

/** Every page of one Pacific day. */
export interface SalesReport {
  /** One entry for each requested App ID; a game without rows has an empty list. */
  rowsByAppId: Map<number, SalesRow[]>;
  labels: DimensionLabels;
}

export interface WishlistReport {
  /** Null when Valve has no report for the date. */
  day: WishlistDay | null;
  /** Valve's `app_min_date`. */
  firstDate: IsoDate | null;
  labels: DimensionLabels;
}

/** Each method retries by itself and rejects only with an `AppError`. */
export interface ValveClient {
  /** Null when the key is valid but returns no sales. */
  fetchChangedDates(highWatermark: string): Promise<ChangedDates | null>;
  fetchSales(pacificDate: IsoDate, appIds: number[]): Promise<SalesReport>;
  /** Rejects with `notInAccount` when the key cannot read the app. */
  fetchWishlist(appId: number, gmtDate: IsoDate): Promise<WishlistReport>;
  /** Null when the app has no public store page. */
  fetchListing(appId: number): Promise<StoreListing | null>;
  fetchReviews(appId: number, isFree: boolean): Promise<ReviewSummary | null>;
  fetchCurrentPlayers(appId: number): Promise<number | null>;
  fetchNews(appId: number): Promise<NewsItem[]>;
}
