import type { IsoDate } from '../../src/domain/types';
import { buildSalesLine, type SalesLineOptions } from './buildSalesLine';
import type {
  FakeAccount,
  FakeApp,
  FakeChangedDates,
  FakeSalesLine,
  FakeWishlistLine,
} from './types';

export const APP_ID = 440;
export const OTHER_APP_ID = 570;

/** An account whose reports a test sets one day at a time. */
export class ScriptedAccount implements FakeAccount {
  apps: FakeApp[] = [];
  hasSalesAccess = true;

  private readonly salesLines = new Map<IsoDate, FakeSalesLine[]>();
  private readonly wishlistLines = new Map<string, FakeWishlistLine[]>();
  /** The date of each change. A watermark is one more than a count of changes. */
  private readonly changeLog: IsoDate[] = [];

  constructor() {
    this.setApp(APP_ID, { name: 'First Game' });
    this.setApp(OTHER_APP_ID, { name: 'Second Game' });
  }

  setApp(appId: number, fields: Partial<FakeApp> = {}): void {
    const defaults: FakeApp = {
      appId,
      name: `Game ${appId}`,
      kind: 'paid',
      priceCents: 1999,
      firstWishlistDate: '2020-01-01',
    };
    const app = {
      ...defaults,
      ...this.apps.find(other => other.appId === appId),
      ...fields,
    };
    this.removeApp(appId);
    this.apps.push(app);
  }

  removeApp(appId: number): void {
    this.apps = this.apps.filter(app => app.appId !== appId);
  }

  /** Replaces the whole date and reports it as changed. Lines default to `APP_ID`. */
  setSales(pacificDate: IsoDate, lines: Partial<SalesLineOptions>[]): void {
    this.setRawSales(
      pacificDate,
      lines.map(line => buildSalesLine({ appId: APP_ID, ...line })),
    );
  }

  setRawSales(pacificDate: IsoDate, lines: FakeSalesLine[]): void {
    this.salesLines.set(pacificDate, lines);
    this.changeLog.push(pacificDate);
  }

  setWishlist(
    gmtDate: IsoDate,
    lines: Partial<FakeWishlistLine>[],
    appId = APP_ID,
  ): void {
    const defaults = {
      countryCode: 'US',
      adds: 0,
      deletes: 0,
      purchases: 0,
      gifts: 0,
    };
    this.wishlistLines.set(
      `${appId}/${gmtDate}`,
      lines.map(line => ({ ...defaults, ...line })),
    );
  }

  listChangedDates(highWatermark: number): FakeChangedDates | null {
    const dates = this.changeLog.slice(Math.max(0, highWatermark - 1));
    return this.hasSalesAccess
      ? { dates, highWatermark: this.changeLog.length + 1 }
      : null;
  }

  listSalesLines(pacificDate: IsoDate): FakeSalesLine[] {
    return this.salesLines.get(pacificDate) ?? [];
  }

  listWishlistLines(appId: number, gmtDate: IsoDate): FakeWishlistLine[] {
    return this.wishlistLines.get(`${appId}/${gmtDate}`) ?? [];
  }
}
