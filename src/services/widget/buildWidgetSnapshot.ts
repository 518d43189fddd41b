import moment from 'moment';
import { hasStoredDays } from '../../domain/dayTable';
import { type Metric, METRICS } from '../../domain/metrics';
import { getPlanLimits, listActiveGames } from '../../domain/plan';
import {
  getDayEndTime,
  getLocalDate,
  getReportDates,
} from '../../domain/reportDates';
import { getReportedValue } from '../../domain/reportDays';
import { calculateBarHeights } from '../../domain/sparkline';
import { getDailyTotals, type StoredData } from '../../domain/storedData';
import type { DailyTotals, ReportDates, Timestamp } from '../../domain/types';
import {
  DAY_KIND_LABELS,
  formatShortDate,
  formatTimeOfDay,
} from '../../utils/formatDates';
import { formatMetric } from '../../utils/formatNumbers';
import type {
  ExpiringText,
  WidgetFigure,
  WidgetFigures,
  WidgetSnapshot,
} from '../types';

function buildFigure(
  metric: Metric,
  noun: string,
  game: DailyTotals,
  checkDates: ReportDates,
): WidgetFigure {
  const day = metric.getLatestDay([game], checkDates[metric.report]);
  const dayKind = DAY_KIND_LABELS[metric.report];
  return {
    value: formatMetric(getReportedValue(day), metric.unit),
    caption: {
      text: `${noun} today · ${dayKind}`,
      expiredText: `${noun} ${formatShortDate(day.date)} · ${dayKind}`,
      expiresAt: getDayEndTime(day.date, metric.report),
    },
  };
}

function buildCheckTime(checkedAt: Timestamp): ExpiringText {
  return {
    text: `Checked ${formatTimeOfDay(checkedAt)}`,
    expiredText: `Checked ${formatShortDate(getLocalDate(checkedAt))}`,
    expiresAt: moment(checkedAt).add(1, 'day').startOf('day').valueOf(),
  };
}

function buildFigures(
  game: DailyTotals,
  checkedAt: Timestamp | null,
): WidgetFigures | null {
  const hasReports = hasStoredDays(game.wishlist.days);
  if (checkedAt === null || !hasReports || game.isOutsideAccount) {
    return null;
  }
  const checkDates = getReportDates(checkedAt);
  return {
    wishlistAdds: buildFigure(METRICS.wishlist_adds, 'adds', game, checkDates),
    netSales: buildFigure(METRICS.net_usd, 'net', game, checkDates),
    checkTime: buildCheckTime(checkedAt),
    barHeights: calculateBarHeights(game, checkDates.wishlist),
  };
}

export function buildWidgetSnapshot(data: StoredData): WidgetSnapshot {
  const isPro = getPlanLimits(data.entitlement).hasProFeatures;
  const games = isPro ? listActiveGames(data.games, data.entitlement) : [];
  return {
    isPro,
    games: games.map(({ appId, name }) => ({
      appId,
      name,
      figures: buildFigures(
        getDailyTotals(data, appId),
        data.settings.lastCheckedAt,
      ),
    })),
  };
}
