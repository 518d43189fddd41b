/** A calendar date as `YYYY-MM-DD`. String comparison orders these by date. */
export type IsoDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** An integer count of 0.0001 USD, the precision of Valve's reports. */
export type Money = number;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Wishlist reports use GMT days; sales reports use Pacific days. */
export type ReportKind = 'wishlist' | 'sales';

/** The date that one instant has in each report's time zone. */
export type ReportDates = Record<ReportKind, IsoDate>;
