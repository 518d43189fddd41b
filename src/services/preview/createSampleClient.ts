import { DAY_MS } from '../../config/durations';
import { AppError } from '../../domain/AppError';
import {
  addDays,
  countDaysBetween,
  getReportDates,
  getRetentionRange,
  listDates,
} from '../../domain/reportDates';
import type { IsoDate, ReportKind, StoreListing } from '../../domain/types';
import { formatDate } from '../../utils/formatDates';
import type { Clock } from '../types';
import type { ValveClient } from '../valve/types';
import sample from './sample.json';
import {
  buildSampleSalesRows,
  buildSampleWishlistDay,
  SAMPLE_LABELS,
  type SampleDay,
  type SampleGame,
} from './sampleReports';

function getSampleGame(appId: number): SampleGame {
  const game = sample.games.find(candidate => candidate.appId === appId);
  if (!game) {
    throw new AppError('notInAccount', `The sample has no appId=${appId}`);
  }
  return game;
}

function buildListing(game: SampleGame, anchorDate: IsoDate): StoreListing {
  const listPriceCents = game.packages[0]?.priceCents;
  const discountPct = game.discount?.pct ?? 0;
  return {
    name: game.name,
    isDlc: false,
    isFree: false,
    headerImageUrl: null,
    releaseState: game.releasedDaysAgo === null ? 'coming_soon' : 'released',
    releaseDateText:
      game.releasedDaysAgo === null
        ? game.releaseDateText
        : formatDate(addDays(anchorDate, -game.releasedDaysAgo), 'MMM D, YYYY'),
    price: listPriceCents
      ? {
          currency: 'USD',
          listPriceCents,
          discountPct,
          priceCents: Math.round(listPriceCents * (1 - discountPct / 100)),
        }
      : null,
  };
}

/** Serves the bundled sample, whose day 0 is `anchorDate`, without any request. */
export function createSampleClient(
  clock: Clock,
  anchorDate: IsoDate,
): ValveClient {
  const today = getReportDates(clock.getTime());
  const getSampleDay = (date: IsoDate, report: ReportKind): SampleDay => ({
    // A date after anchorDate occurs when midnight passes during the preview.
    daysAgo: Math.abs(countDaysBetween(date, anchorDate)),
    isInProgress: date === today[report],
  });

  return {
    fetchChangedDates: async highWatermark => ({
      // The watermark is the latest date served; the initial one sorts before all.
      dates: listDates(getRetentionRange(today.sales)).filter(
        date => date >= highWatermark,
      ),
      highWatermark: today.sales,
    }),
    fetchSales: async (date, appIds) => {
      // Yields to the event loop, so that filling the preview does not block it.
      await clock.waitForDelay(0);
      const day = getSampleDay(date, 'sales');
      return {
        rowsByAppId: new Map(
          appIds.map(appId => [
            appId,
            buildSampleSalesRows(getSampleGame(appId), day),
          ]),
        ),
        labels: SAMPLE_LABELS,
      };
    },
    fetchWishlist: async (appId, date) => {
      const game = getSampleGame(appId);
      return {
        day: buildSampleWishlistDay(game, getSampleDay(date, 'wishlist')),
        firstDate: addDays(
          anchorDate,
          -(game.releasedDaysAgo ?? game.dailyAdds.length - 1),
        ),
        labels: SAMPLE_LABELS,
      };
    },
    fetchListing: async appId => buildListing(getSampleGame(appId), anchorDate),
    fetchReviews: async appId => getSampleGame(appId).reviews,
    fetchCurrentPlayers: async appId => getSampleGame(appId).currentPlayers,
    fetchNews: async appId =>
      getSampleGame(appId).news.map(({ title, daysAgo }) => ({
        gid: `${appId}/${daysAgo}`,
        title,
        url: 'https://example.com/',
        publishedAt: clock.getTime() - daysAgo * DAY_MS,
      })),
  };
}
