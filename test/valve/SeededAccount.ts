import sum from 'lodash/sum';
import times from 'lodash/times';
import { DAY_MS, HOUR_MS } from '../../src/config/durations';
import {
  countDaysBetween,
  getDayEndTime,
  getRangeEndingOn,
  getReportDate,
  listDates,
} from '../../src/domain/reportDates';
import type { IsoDate, ReportKind } from '../../src/domain/types';
import type { Clock } from '../../src/services/types';
import { buildSalesLine } from './buildSalesLine';
import { COUNTRIES } from './countries';
import { createSeededApp } from './seededApps';
import type {
  FakeAccount,
  FakeApp,
  FakeChangedDates,
  FakeSalesLine,
  FakeWishlistLine,
} from './types';

export interface SeededAccountOptions {
  seed: number;
  gameCount: number;
  /** Over the whole account. 0 gives a key without sales access. */
  dailySalesRowCount: number;
}

const HISTORY_DAY_COUNT = 400;
const PLATFORMS = ['Windows', 'Mac', 'Linux'];
const DISCOUNT_PERIOD_DAY_COUNT = 45;

/** A Park–Miller generator of numbers in [0, 1). */
function createRandom(seeds: number[]): () => number {
  const modulus = 2_147_483_647;
  let state =
    1 +
    Math.floor(
      (Math.abs(
        Math.sin(sum(seeds.map((seed, index) => seed * (index + 1.618)))) * 1e6,
      ) %
        1) *
        (modulus - 2),
    );
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** An account that generates each day from its seed, and adds to today hourly. */
export class SeededAccount implements FakeAccount {
  readonly apps: FakeApp[];
  /** The dates being paged through; older ones are generated again on demand. */
  private readonly recentSales = new Map<string, FakeSalesLine[]>();

  constructor(
    private readonly clock: Clock,
    private readonly options: SeededAccountOptions,
  ) {
    this.apps = times(options.gameCount, createSeededApp);
  }

  /** The watermark is the time of the latest hourly batch. */
  listChangedDates(highWatermark: number): FakeChangedDates | null {
    if (this.options.dailySalesRowCount === 0) {
      return null;
    }
    const batchTime = this.getBatchTime();
    const history = listDates(
      getRangeEndingOn(getReportDate(batchTime, 'sales'), HISTORY_DAY_COUNT),
    );
    const dates = history.filter(
      date => highWatermark < Math.min(batchTime, getDayEndTime(date, 'sales')),
    );
    return { dates, highWatermark: batchTime };
  }

  listSalesLines(pacificDate: IsoDate): FakeSalesLine[] {
    const cacheKey = `${pacificDate}/${this.getBatchTime()}`;
    const lines =
      this.recentSales.get(cacheKey) ?? this.generateSalesLines(pacificDate);
    this.recentSales.set(cacheKey, lines);
    [...this.recentSales.keys()]
      .slice(0, -4)
      .forEach(oldKey => this.recentSales.delete(oldKey));
    return lines;
  }

  listWishlistLines(appId: number, gmtDate: IsoDate): FakeWishlistLine[] {
    const appIndex = this.apps.findIndex(app => app.appId === appId);
    const { getRandom, demand } = this.generateDayParameters(appId, gmtDate);
    const leadingCountryAdds =
      (160 / (appIndex + 1)) *
      demand *
      this.getPublishedFraction(gmtDate, 'wishlist');
    const purchaseRate = this.apps[appIndex]?.kind === 'paid' ? 0.16 : 0;
    return COUNTRIES.map(({ code }, index) => {
      const meanAdds = leadingCountryAdds / (index + 1);
      const drawCount = (rate: number): number =>
        Math.floor(meanAdds * rate + getRandom());
      return {
        countryCode: code,
        adds: drawCount(1),
        deletes: drawCount(0.12),
        purchases: drawCount(purchaseRate),
        gifts: drawCount(purchaseRate / 20),
      };
    }).filter(
      line => line.adds + line.deletes + line.purchases + line.gifts > 0,
    );
  }

  private getBatchTime(): number {
    return Math.floor(this.clock.getTime() / HOUR_MS) * HOUR_MS;
  }

  private getPublishedFraction(date: IsoDate, report: ReportKind): number {
    const remainingMs = getDayEndTime(date, report) - this.getBatchTime();
    return Math.min(1, Math.max(0, 1 - remainingMs / DAY_MS));
  }

  private generateDayParameters(
    appId: number,
    date: IsoDate,
  ): { getRandom: () => number; demand: number; discountPct: number } {
    const dayIndex = countDaysBetween('2020-01-01', date);
    const getRandom = createRandom([this.options.seed, appId, dayIndex]);
    const discountDayIndex =
      (dayIndex + appId + this.options.seed) % DISCOUNT_PERIOD_DAY_COUNT;
    const isDiscounted = discountDayIndex < 7;
    const discountFactor = isDiscounted ? 2.6 - discountDayIndex * 0.2 : 1;
    return {
      getRandom,
      demand: discountFactor * (0.8 + 0.4 * getRandom()),
      discountPct: isDiscounted ? 30 : 0,
    };
  }

  /** Rows follow Zipf's law across the games that are on sale. */
  private generateSalesLines(date: IsoDate): FakeSalesLine[] {
    const sellingApps = this.apps.filter(
      ({ kind }) => kind === 'paid' || kind === 'free',
    );
    const weightSum = sum(sellingApps.map((_app, index) => 1 / (index + 1)));
    const rowCount =
      this.options.dailySalesRowCount *
      this.getPublishedFraction(date, 'sales');
    return sellingApps.flatMap((app, index) =>
      this.generateAppLines(
        app,
        date,
        Math.round(rowCount / weightSum / (index + 1)),
      ),
    );
  }

  private generateAppLines(
    app: FakeApp,
    date: IsoDate,
    rowCount: number,
  ): FakeSalesLine[] {
    const { getRandom, demand, discountPct } = this.generateDayParameters(
      app.appId,
      date,
    );
    return times(rowCount, rowIndex => {
      const variantIndex = Math.floor(rowIndex / COUNTRIES.length);
      const packageIndex = Math.floor(variantIndex / PLATFORMS.length);
      const isSmallItem = packageIndex > 0 || app.kind === 'free';
      const unitUsd =
        (isSmallItem ? 4.99 : app.priceCents / 100) *
        (1 - discountPct / 100) *
        (0.7 + 0.35 * getRandom());
      const isRefundOnly = rowIndex > 20 && getRandom() < 0.02;
      const units = isRefundOnly
        ? 0
        : Math.ceil((demand * rowCount * 0.3) / (rowIndex + 1));
      const returnedUnits = isRefundOnly
        ? 1
        : Math.floor(units * 0.08 + getRandom());
      const saleCategory = app.kind === 'free' ? 'inGame' : 'package';
      return buildSalesLine({
        appId: app.appId,
        category: rowIndex % 50 === 49 ? 'activation' : saleCategory,
        packageIndex,
        countryCode: COUNTRIES[rowIndex % COUNTRIES.length]?.code,
        platform: PLATFORMS[variantIndex % PLATFORMS.length],
        units,
        returnedUnits,
        grossUsd: units * unitUsd,
        returnsUsd: returnedUnits * unitUsd,
        taxUsd: (units - returnedUnits) * unitUsd * 0.09,
        discountPct,
      });
    });
  }
}
