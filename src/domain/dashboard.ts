import deburr from 'lodash/deburr';
import orderBy from 'lodash/orderBy';
import { calculateTrend } from './comparison';
import { normalizeInput } from './input/normalizeInput';
import { type Metric, METRICS } from './metrics';
import { getRangeEndingOn, WEEK_DAY_COUNT } from './reportDates';
import { type RangeSummary, SALES_REPORT, summarizeRange } from './reports';
import type {
  DailyTotals,
  Game,
  IsoDate,
  ReportDates,
  SalesTotals,
  TotalsByAppId,
} from './types';

export type GameOrder = 'custom' | 'netSales' | 'wishlistAdds' | 'trend';
export type LeadMetricId = 'net_usd' | 'wishlist_adds';

/** Today and the six days before it, in the metric's own time zone. */
export function summarizeLastWeek(
  metric: Metric,
  games: DailyTotals[],
  today: ReportDates,
): RangeSummary<number> {
  return metric.summarizeRange(
    games,
    getRangeEndingOn(today[metric.report], WEEK_DAY_COUNT),
  );
}

/** Whether any retained day has revenue. Key activations are not revenue. */
export function hasRevenue({ sales }: DailyTotals): boolean {
  const { grossUsd, netUsd } = sales.days.totals;
  return grossUsd.some(Boolean) || netUsd.some(Boolean);
}

/** The headline metric: wishlist adds when net sales would be $0. */
export function chooseLeadMetric(
  games: DailyTotals[],
  salesWeek: RangeSummary<number>,
): LeadMetricId {
  const hasSales =
    salesWeek.notLoadedDayCount > 0
      ? games.some(hasRevenue)
      : Boolean(salesWeek.totals);
  return hasSales ? 'net_usd' : 'wishlist_adds';
}

/** The weekly trend of the game's lead metric. */
export function calculateGameTrend(
  game: DailyTotals,
  today: ReportDates,
): { metricId: LeadMetricId; percent: number | null } {
  const metricId = chooseLeadMetric(
    [game],
    summarizeLastWeek(METRICS.net_usd, [game], today),
  );
  const metric = METRICS[metricId];
  return {
    metricId,
    percent: calculateTrend(metric, [game], today[metric.report]),
  };
}

function getSortValue(
  game: DailyTotals,
  order: GameOrder,
  today: ReportDates,
): number | null {
  if (order === 'trend') {
    return calculateGameTrend(game, today).percent;
  }
  const metric = order === 'netSales' ? METRICS.net_usd : METRICS.wishlist_adds;
  return summarizeLastWeek(metric, [game], today).totals;
}

/** Highest first. Games without the figure go last, in their custom order. */
export function orderGames(
  games: Game[],
  totals: TotalsByAppId,
  order: GameOrder,
  today: ReportDates,
): Game[] {
  if (order === 'custom') {
    return games;
  }
  return orderBy(
    games,
    ({ appId }) => {
      const game = totals.get(appId);
      return (game && getSortValue(game, order, today)) ?? -Infinity;
    },
    'desc',
  );
}

function normalizeName(name: string): string {
  return deburr(normalizeInput(name)).toLowerCase().replaceAll('’', "'");
}

/** Ignores case, accents, apostrophe style and surrounding whitespace. */
export function filterGamesByName(games: Game[], query: string): Game[] {
  const normalizedQuery = normalizeName(query);
  return normalizedQuery === ''
    ? games
    : games.filter(game => normalizeName(game.name).includes(normalizedQuery));
}

/** Sales from the first of the month through `pacificDate`. */
export function summarizeMonthToDate(
  games: DailyTotals[],
  pacificDate: IsoDate,
): RangeSummary<SalesTotals> {
  const startDate = pacificDate.replace(/\d\d$/, '01');
  return summarizeRange(SALES_REPORT, games, {
    startDate,
    endDate: pacificDate,
  });
}
