import type { IsoDate } from '../../src/domain/types';

export interface FakeApp {
  appId: number;
  name: string;
  /** `hidden` has no public store page. */
  kind: 'paid' | 'free' | 'unreleased' | 'hidden' | 'dlc';
  priceCents: number;
  firstWishlistDate: IsoDate;
}

/** One row of GetDetailedSales, in Valve's own field names and signs. */
export interface FakeSalesLine {
  line_item_type: string;
  package_sale_type?: string;
  packageid?: number;
  country_code: string;
  combined_discount_id?: number;
  primary_appid?: number;
  net_sales_usd?: string;
  [field: string]: unknown;
}

export interface FakeWishlistLine {
  countryCode: string;
  adds: number;
  deletes: number;
  purchases: number;
  gifts: number;
}

export interface FakeChangedDates {
  dates: IsoDate[];
  highWatermark: number;
}

/** The reports of one partner account. */
export interface FakeAccount {
  apps: FakeApp[];
  /** Null for a key without sales access. */
  listChangedDates(highWatermark: number): FakeChangedDates | null;
  listSalesLines(pacificDate: IsoDate): FakeSalesLine[];
  listWishlistLines(appId: number, gmtDate: IsoDate): FakeWishlistLine[];
}

export interface FakeRequest {
  origin: string;
  /** Such as `GetDetailedSales` or `appdetails`. */
  method: string;
  params: Record<string, string>;
  sentAt: number;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is; any other value as JSON. */
  body: unknown;
  headers?: Record<string, string>;
}
